const {getButton} = require('./locators');

const pressButton = (page, name) => getButton(page, name).click();

async function beginColorTest(page) {
  await page.getByRole('checkbox', {name: 'color filters are off'}).click();
  await pressButton(page, 'Begin');
}

module.exports = {beginColorTest, pressButton};
