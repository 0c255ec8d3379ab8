import {screen} from '@testing-library/react-native';
import {gps} from '../fakes/location';
import {stroll} from '../support/paths';
import {T0} from '../support/records';
import {cell} from '../support/standIn';
import {count, launch, openTab, press, seed, startWalk, tap} from './phone';

const button = name => screen.getAllByRole('button', {name}).at(-1);
const SOON = {x: 206, y: 692, afterMs: 300};

/** The second tap lands on what the first one put in its place. */
async function doubleTap(first, second) {
  await tap(button(first));
  await tap(button(second), SOON);
}

test('on Delete walk starts no recording', async () => {
  await seed([stroll(cell(1), T0 - 9e6, 3)]);
  await launch();
  await press(/1 new/);
  await press('Delete');
  await doubleTap('Delete walk', 'Start walk');
  expect(await count('walks')).toBe(0);
  expect(gps.running).toBeNull();
});

test('on Discard walk starts no recording', async () => {
  await startWalk();
  await press('End');
  await doubleTap('Discard walk', 'Start walk');
  expect(await count('walks')).toBe(0);
});

test('on Pause does not resume, but a later tap does', async () => {
  await startWalk();
  await doubleTap('Pause', 'Resume');
  expect(gps.running).toBeNull();
  await tap(button('Resume'), SOON);
  expect(gps.running).not.toBeNull();
});

test('on End does not cancel, and on End walk does not leave the summary', async () => {
  await startWalk();
  await doubleTap('End', 'Cancel');
  await doubleTap('End walk', 'Save');
  expect(screen.getByText('Walk summary')).toBeOnTheScreen();
});

test('on Delete all records answers no question, nor opens the tab under Cancel', async () => {
  await launch();
  await openTab('Settings');
  await doubleTap('Delete all records', 'Delete all');
  expect(screen.getByText('Delete all records?')).toBeOnTheScreen();

  await tap(button('Cancel'));
  await tap(screen.getByLabelText('Stats'), SOON);
  expect(screen.getByText('Boundary data')).toBeOnTheScreen();
});

test('quick taps on different things all count', async () => {
  await seed([stroll(cell(1), T0 - 9e6, 3)]);
  await launch();
  await press(/1 new/);
  await tap(button('Back'), {y: 400});
  await tap(screen.getByLabelText('Stats'), {x: 160, afterMs: 100});
  await tap(screen.getByLabelText('Home'), {x: 150, afterMs: 100});
  await tap(button(/1 new/), {y: 400, afterMs: 100});
  await tap(button('Delete'), {x: 360, y: 80, afterMs: 100});
  expect(screen.getByText('Delete this walk?')).toBeOnTheScreen();
});
