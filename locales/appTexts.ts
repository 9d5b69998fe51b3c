import type { Locale } from '@/domain/identity';

import de from './de/app.json';
import en from './en/app.json';
import es from './es/app.json';
import fr from './fr/app.json';
import it from './it/app.json';
import ja from './ja/app.json';
import ko from './ko/app.json';
import pt from './pt/app.json';
import sv from './sv/app.json';

export const APP_TEXTS: Record<Locale, object> = { en, sv, de, fr, es, it, pt, ja, ko };
