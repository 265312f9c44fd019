import {fireEvent, screen} from '@testing-library/react-native';

import {buildResponse, renderSearch, typeQuery} from './renderSearch';

async function selectResult(unitNumber) {
  await renderSearch({
    places: [{customName: 'Lee', unitNumber: 'Apt 4', note: 'Knock softly'}],
    response: buildResponse({unitNumber}),
  });
  await typeQuery(`100 Main St ${unitNumber}`);
  fireEvent.press(await screen.findByText('approximate building location'));
}

it('opens the saved door that has the typed unit', async () => {
  await selectResult('#4');

  await screen.findByText('Mine');
  expect(await screen.findByText('Knock softly')).toBeOnTheScreen();
});

it('asks which door when only other units are saved', async () => {
  await selectResult('Apt 9');

  expect(await screen.findByText('Which door?')).toBeOnTheScreen();
});

it('opens a new door without the note of another unit', async () => {
  await selectResult('Apt 9');

  fireEvent.press(await screen.findByRole('button', {name: 'Add Apt 9'}));

  await screen.findByText('Mine');
  expect(screen.queryByText('Knock softly')).toBeNull();
});
