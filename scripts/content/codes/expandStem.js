const SLOT_PATTERN = /<([^>]*)>/;
const CHILD_TEXT_PATTERN = /\{([^}]*)\}/g;
// Lengths of a dotted code that has five and six characters.
const FIVE_CHARACTER_LENGTH = 6;
const SIX_CHARACTER_LENGTH = 7;

function normalizeSpacing(title) {
  return title.replace(/ +/g, ' ').replaceAll(' ,', ',').trim();
}

function formatHeadingTitle(template) {
  return normalizeSpacing(template.replace(CHILD_TEXT_PATTERN, '').replace(SLOT_PATTERN, '$1'));
}

function formatChildTitle(template, axisText) {
  const title = template.replace(CHILD_TEXT_PATTERN, '$1');
  return normalizeSpacing(SLOT_PATTERN.test(title) ? title.replace(SLOT_PATTERN, axisText) : `${title} ${axisText}`);
}

function formatChildCode(code, axis, key) {
  const stem = axis.isSeventhCharacter ? code.padEnd(SIX_CHARACTER_LENGTH, 'X') : code;
  if (key !== 'unspecified') {
    return stem + key;
  }
  return stem + (stem.length < FIVE_CHARACTER_LENGTH ? '0' : '9');
}

/** Returns {code, title} for the stem and for each code that axes ([{isSeventhCharacter, texts}]) derive from it. */
export function expandStem(code, template, axes) {
  const [axis, ...remainingAxes] = axes;
  if (!axis) {
    return [{code, title: template}];
  }
  return [
    {code, title: formatHeadingTitle(template)},
    ...Object.entries(axis.texts).flatMap(([key, axisText]) =>
      expandStem(formatChildCode(code, axis, key), formatChildTitle(template, axisText), remainingAxes),
    ),
  ];
}
