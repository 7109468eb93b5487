import { sortBy } from 'es-toolkit/array/sortBy';
import { LANGUAGE_TAG } from '../format/translations';

/** Where Chinese is written in traditional characters. */
const TRADITIONAL = ['tw', 'hk', 'mo'];

interface Tag {
  text: string;
  language: string;
  script: string | undefined;
  region: string | undefined;
}

function parsed(text: string): Tag[] {
  const [, language, given, region] =
    LANGUAGE_TAG.exec(text.toLowerCase()) ?? [];
  if (!language) return [];
  const implied =
    language === 'zh' && region
      ? TRADITIONAL.includes(region)
        ? 'hant'
        : 'hans'
      : undefined;
  return [{ text, language, script: given ?? implied, region }];
}

/** A script is never shown unasked: `ja-Hrkt` holds readings, not names. */
function suits(wanted: Tag, { language, script }: Tag): boolean {
  const usual = language === 'zh' ? 'hans' : undefined;
  return (
    language === wanted.language &&
    (!script || script === (wanted.script ?? usual))
  );
}

/** Those of a file's languages that suit a rider's, the best first. */
export function matchLanguages(
  wanted: readonly string[],
  offered: readonly string[],
): string[] {
  const tags = offered.flatMap(parsed);
  const matches = wanted.flatMap(parsed).flatMap((each) =>
    sortBy(
      tags.filter((tag) => suits(each, tag)),
      [
        ({ script }) => (script ? 0 : 1),
        ({ region }) => (region === each.region ? 0 : region ? 2 : 1),
      ],
    ),
  );
  return [...new Set(matches.map(({ text }) => text))];
}
