import shuffle from 'lodash/shuffle';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

const QUESTION_COUNT = 10;
const CHOICE_COUNT = 4;

const includesText = (text, part) => text.toLowerCase().includes(part.toLowerCase());

// A title that names one of the plate's own findings, or that extends the plate's title, is a second right answer.
function isAlsoCorrect(plate, other) {
  const names = [plate.title, ...plate.aliases, ...plate.details.labels.map(({text}) => text)];
  return names.some((name) => includesText(name, other.title)) || includesText(other.title, plate.title);
}

function sharesCondition(plate, other) {
  return plate.details.conditionIds?.some((id) => other.details.conditionIds?.includes(id));
}

// The look-alikes come first, then other diseases of the same modality and region.
function createChoices(plate, allPlates) {
  const {lookAlikeIds = [], modality, region} = plate.details;
  const candidates = shuffle(allPlates).filter(
    (other) => !isAlsoCorrect(plate, other) && (lookAlikeIds.includes(other.id) || !sharesCondition(plate, other)),
  );
  const distractors = sortBy(candidates, [
    ({id}) => !lookAlikeIds.includes(id),
    ({details}) => details.modality !== modality,
    ({details}) => details.region !== region,
  ]);
  return shuffle(uniqBy([plate, ...distractors], 'title').slice(0, CHOICE_COUNT));
}

/** Returns up to ten {plate, choices} from plates, those of missedIds first. Choices come from allPlates. */
export function createQuiz({plates, allPlates, missedIds}) {
  return sortBy(shuffle(plates), ({id}) => !missedIds.includes(id))
    .slice(0, QUESTION_COUNT)
    .map((plate) => ({plate, choices: createChoices(plate, allPlates)}));
}
