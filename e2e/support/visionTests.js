// An empty string is the answer "Nothing seen".
const PLATE_ANSWERS = '27,4,52,9,64,25,,79,46,92,54,67,49,72,24,75,20,47,59,76,94,56,95,62'.split(',');

const pressButton = (page, name) => page.getByRole('button', {name, exact: true}).click();

async function beginColorTest(page) {
  await page.getByRole('checkbox', {name: 'color filters are off'}).click();
  await pressButton(page, 'Begin');
}

async function answerPlates(page, answers) {
  for (const answer of answers) {
    for (const digit of answer) {
      await page.getByLabel(digit, {exact: true}).click();
    }
    await pressButton(page, answer ? 'Next' : 'Nothing seen');
  }
}

module.exports = {answerPlates, beginColorTest, PLATE_ANSWERS, pressButton};
