import type { Locale } from '@/domain/identity';

import de from './de/server.json';
import en from './en/server.json';
import es from './es/server.json';
import fr from './fr/server.json';
import it from './it/server.json';
import ja from './ja/server.json';
import ko from './ko/server.json';
import pt from './pt/server.json';
import sv from './sv/server.json';

export type ServerText = typeof en;

export const SERVER_TEXTS: Record<Locale, ServerText> = { en, sv, de, fr, es, it, pt, ja, ko };
