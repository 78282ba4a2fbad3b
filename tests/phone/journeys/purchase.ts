import { PRICE } from '../device/expo';
import { check, has, press, see, seeFigure } from '../driver';
import { launch } from '../launch';

launch('a trial opens its tool, and is cut short by a kill', () => {
  press('tool-section');
  seeFigure();
});

launch('the Paywall then takes the tool’s place, until Pro is bought', () => {
  press('tool-section');
  check(has('paywall'), 'the Paywall opens');
  see(PRICE);
  press('buy');
  seeFigure();
});

launch('Settings knows of it', () => {
  press('settings');
  see('已解锁专业版');
  see('隐私政策');
});
