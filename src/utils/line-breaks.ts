const SOFT_HYPHEN = "\u00AD";
const MIN_PREFIX_LENGTH = 3;

/** A line may break before each of these parts of the species names and the app's own texts. */
const WORD_PARTS = [
  // Animals
  "agame anbeterin anolis basilisk boa chamäleon echse eidechse frosch frösch füßer gecko grille",
  "kobra kröte leguan mantis molch natter python salamander schlange schleiche schlinger schnecke",
  "schnüffler schrecke skink skorpion spinne steiger teju tier waran",
  // Their traits
  "afrika amerika bauch finger fleckt fresser gebändert gift gürtel horn indisch klapper kletter",
  "kopf köpfig kaledon krallen lappen laub mexikan schild schuppen schwanz streif vogel",
  // Keeping and trading
  "absicht angebot auskunft ausschnitt basis bedarf bedingung betreuung börse datum dauer eintrag",
  "erklärung fenster freigabe gebärend gebiet intervall limit liste mitglied modus nachweis namen",
  "nummer pflicht platz profil quelle schluss schutz status stelle steuer temperatur termin",
  "terrari verbindung verbot verhältnis verlauf verordnung vorhersage zahl zeiten zucht",
  // Endings
  "bung dung gegangen gehoben gemein geschaltet gestellt gezogen gung lich lung nung richtig schaft",
  "siert sische tion tung zierung zung",
].flatMap((line) => line.split(" "));

const WORD_PART_PATTERN = new RegExp(WORD_PARTS.join("|"), "gi");
const WORD_PATTERN = /[a-zäöüß]+/gi;

function hyphenateWord(word: string): string {
  return word.replace(WORD_PART_PATTERN, (part, index: number) =>
    index < MIN_PREFIX_LENGTH ? part : SOFT_HYPHEN + part,
  );
}

/** Marks the line break opportunities in each word that has at least `minWordLength` letters. */
export function insertSoftHyphens(text: string, minWordLength: number): string {
  return text.replace(WORD_PATTERN, (word) =>
    word.length < minWordLength ? word : hyphenateWord(word),
  );
}

/** Keeps a figure with the word after it ("20. Januar"), and a "·" with the word before it. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(/(\b\d{1,3}\.?) (?=[a-zäöü])| (?=·)/gi, "$1\u00A0");
}
