import type { Locale } from '@/domain/locale';
import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import { zh } from '@/i18n/zh';

type TranslationNode = string | { [key: string]: TranslationNode };

function flattenNode(node: TranslationNode, path: string[]): [key: string, text: string][] {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([name, child]) => flattenNode(child, [...path, name]));
}

/** Returns every string of `locale` with its dot-separated key. */
export function getTranslationEntries(locale: Locale) {
  return flattenNode({ en, zh, ja }[locale], []);
}
