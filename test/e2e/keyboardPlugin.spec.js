import {expect, pointIn} from './support';
import {createDeviceSteps} from './support/deviceSteps';
import {test} from './support/withPlugins';

test('the keys play and record a plug-in instrument', async ({
  page,
  app,
  touch,
  sound,
}) => {
  const devices = createDeviceSteps(page, app);
  await app.newProject();
  await app.addTrack('instrument');
  await app.goTo('Mix');
  await app.button('Synth settings').tap();
  await app.button('Open Glaze').tap();
  await devices.menu('Glaze', 'Replace');
  const sheet = await devices.pick('Spectrum: Modal');
  await expect(sheet.getByLabel('Plug-in’s own interface')).toBeVisible();
  await devices.close('Spectrum: Modal');

  await app.goTo('Play');
  await page.getByRole('switch', {name: 'Arpeggiator'}).tap();
  await touch.down(await pointIn(app.button('A4'), 0.5, 0.85));
  await sound.expectSound();
  await touch.tap(app.button('Record'));
  await sound.record(4);
  await touch.up();
  await app.button('Stop').tap();
  await expect
    .poll(async () => (await app.savedDocument()).notes[0]?.pitch)
    .toBe(69);
});
