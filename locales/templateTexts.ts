import type { Locale } from '@/domain/identity';

import de from './de/templates.json';
import en from './en/templates.json';
import es from './es/templates.json';
import fr from './fr/templates.json';
import it from './it/templates.json';
import ja from './ja/templates.json';
import ko from './ko/templates.json';
import pt from './pt/templates.json';
import sv from './sv/templates.json';

export const TEMPLATE_TEXTS: Record<Locale, typeof en> = { en, sv, de, fr, es, it, pt, ja, ko };
