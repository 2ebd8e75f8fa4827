// Word's private-use bullets and three mis-decoded forms are frequent in real postings.
export const BULLET_GLYPH = String.raw`[•●▪◦■➢►✓✔❖\uf0a7\uf0b7\uf0d8\uf0fc]|â€¢|ï‚[·§]|Â·`;

const COMMON_FIRST_WORDS = 'We|The|Our|You|Your|This|Are|Must|Good|Strong|Excellent|Ability|Experience|Knowledge';

/** Each match is the end of a line whose break was lost. */
const LINE_END_PATTERNS = [
  // "SQL • Python"
  new RegExp(String.raw`\S\s*(?=${BULLET_GLYPH})`, 'g'),
  // "platform.· Work"
  /(?:[^\sÂ‚]|\s{2})(?=·\s)/g,
  // "goals+   Manages", "basis-\tInstall", "reports o\tPlan"
  /[A-Za-z.:;)]\s*(?=[-–*+¿§Ø](?:\t|\s{3}))|\s(?=o(?:\t|\s{3}))/g,
  // "duties:  - Plan", "duties.-Plan"
  /(?:[.:;]\s?|\s{2})(?=[-*]\s*[A-Z])/g,
  // "or  2. High school"
  /(?:\s{2}|[A-Za-z][.:;]\s?)(?=\d{1,2}[.)]\s*[A-Z])/g,
  // "credibility.Confer", "DUTIES:Develop", but not "ASP.Net"
  /[A-Za-z\d)’]{2}[.:;!?](?!Net\b|Js\b)(?=[A-Z][a-z\s]|[A-Z]{4})/g,
  // "frameworkHelp", but not "JavaScript" or "iPhone"
  /[\s/-][a-z]{3,}\)?(?=[A-Z][a-z\s]|[A-Z]{4})/g,
  // "DescriptionManage": the suffix distinguishes a noun from a brand such as "ServiceNow".
  /[a-z]{3}(?:ies|ions?|ments?|ence|ing|ary|view|ish)(?=[A-Z][a-z\s])/g,
  // "DUTIESManage", but not "PHPUnit"
  /[A-Z]{3}(?=[A-Z][a-z]{4})|[A-Z]{6}(?=[A-Z][a-z]{2})/g,
  // "ExcelStrong", "(CRM)Manage", "2013Manage"
  new RegExp(String.raw`\w{2}(?=(?:${COMMON_FIRST_WORDS})\s)|(?:\w{2}\)|\s\d{2,4})(?=[A-Z][a-z]{2})`, 'g'),
  // "operations.  Duties include:"
  /\D[.!?]\s{2}(?=[A-Z][^.:\n]{2,50}:)/g,
  // "services    Identify", "include:  Identify"
  /[A-Za-z)]{2}(?:[.;!?*]*\s{3,}|:\s{2,})(?=[A-Z*])/g,
  // "***OPEN TO STAFF ONLY*** The city"
  /[\w.]\*{3,}\s+(?=[A-Z])/g,
  // The last two rely on the breaks above. A heading that ends a line: "weekends. Job Duties:"
  /[a-z]{2}[.!?] (?=[A-Z][\w &/]{2,30}: *$)/gm,
  // A heading that starts a line: "MAIN RESPONSIBILITIES Coordinates"
  /^(?:[A-Z]+ ){1,3}[A-Z]{7,}:? (?=[A-Z][a-z])/gm,
];

/** These also occur in prose, so each counts only in a line where it has `MIN_REPEAT_COUNT` matches. */
const REPEATED_LINE_END_PATTERNS = [
  // "SQL · Python", "SQL * Python"
  /[^\sÂ‚] ?(?=· ?[A-Za-z])|[^\s*] ?(?=\* ?[A-Z])/g,
  // "a plus- Excellent", "automation--Move", "reports - Plan"
  /[\s/][a-z]{3,}\)? ?(?=-{1,3} ?[A-Z])/g,
  // "reports  Plan"
  /[A-Za-z]{5}\)? {2}(?=[A-Z][a-z])/g,
];
const MIN_REPEAT_COUNT = 3;

/** Splits a line that lost its breaks in an export from HTML or a word processor. */
export function splitFlattenedLine(line: string): string[] {
  const repeatedPatterns = REPEATED_LINE_END_PATTERNS.filter(
    (pattern) => (line.match(pattern)?.length ?? 0) >= MIN_REPEAT_COUNT,
  );
  return [...LINE_END_PATTERNS, ...repeatedPatterns]
    .reduce((text, pattern) => text.replace(pattern, '$&\n'), line)
    .split('\n');
}
