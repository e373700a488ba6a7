import {expect} from '@playwright/test';
import {button} from '../support/app';
import {setCode} from '../support/editor';
import {previewPage, previewProject, stoppedMessage} from '../support/preview';
import {test} from './rig';

test('the heartbeat catches what no guard can, and the preview recovers', async ({
  page,
}) => {
  await previewProject(page, {
    'index.html': `<script>/^(a+)+\\1$/.test('a'.repeat(60) + '!')</script>`,
  });
  await expect(stoppedMessage(page)).toBeVisible();
  await expect(button(page, 'Reload')).toBeVisible();
  await setCode(page, "<h1><script>document.write('Back')</script></h1>");
  await expect(previewPage(page).locator('h1')).toHaveText('Back');
  await expect(stoppedMessage(page)).toBeHidden();
});
