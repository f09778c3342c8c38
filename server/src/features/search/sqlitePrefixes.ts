import { sql as fragment } from 'kysely';
import type { Handle } from '../../platform/database/database';
import type { Wanted } from './searchIndex';

type Group = Wanted[number];

/** Starts of this length have an index of their own. */
const indexedLength = 3;
/** Room for an alphabet and the digits. */
const mostBranches = 48;
const lastCharacter = '\u{10FFFF}';

/** The starts in the index that are one character longer than `word`. Each step skips all the words of the last. */
async function findBranches({ sql }: Handle, word: string): Promise<string[]> {
  const { rows } = await fragment<{ branch: string }>`
    with recursive branches (branch) as (
      select ${word} || ' '
      union all
      select (
        select substr(term, 1, length(${word}) + 1) from "searchWords"
        where term >= branch || ${lastCharacter} and term <= ${word + lastCharacter} limit 1
      ) from branches where branch is not null
    )
    select branch from branches where branch is not null limit ${fragment.lit(mostBranches + 1)} offset 1`.execute(sql);
  return rows.map(({ branch }) => branch);
}

/**
 * FTS5 reads every place of a prefix before it answers, but those of a whole word only as far as it needs. So `with*`
 * becomes `with`, `withi*` or `witho*`, which finds the same without reading through the common word.
 */
export async function splitPrefixes(db: Handle, group: Group): Promise<Group> {
  const split: Group = [];
  for (const phrase of group) {
    const [word = '', ...others] = phrase.terms;
    const isSlow = phrase.prefix && others.length === 0 && [...word].length > indexedLength;
    const branches = isSlow ? await findBranches(db, word) : undefined;
    if (!branches || branches.length > mostBranches) split.push(phrase);
    else split.push({ terms: [word], prefix: false }, ...branches.map((start) => ({ terms: [start], prefix: true })));
  }
  return split;
}
