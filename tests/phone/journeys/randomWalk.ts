import { faultIn, PROBLEMS, STARTS, TEXTS } from '../../support/anyUser';
import { randomFrom } from '../../support/random';
import { check, disk, drag, has, press, reachable, rotate, seeFigure, tapFigure, texts, type } from '../driver';
import { launch } from '../launch';

const { steps, seed } = globalThis.input.walk;
const ROLES = ['button', 'radio', 'switch', 'tab', 'checkbox'];

disk.hasPro = true;

STARTS.forEach((start, index) => {
  launch(`a random walk from ${start} breaks nothing`, () => {
    const random = randomFrom(7919 * (100 * seed + index) + globalThis.input.platform.length);
    const oneOf = (items) => items[Math.floor(random() * items.length)];
    const place = () => ({ x: 0.15 + 0.7 * random(), y: 0.15 + 0.7 * random() });
    const log = [];

    function act() {
      const chance = random();
      const field = oneOf(reachable(({ name }) => name.includes('TextInput')));
      if (has('solid-cube')) return press(start);
      if (chance < 0.03) return rotate();
      if (chance < 0.15 && field) {
        const text = oneOf(field.props.multiline ? PROBLEMS : TEXTS);
        log.push(`type ${text}`);
        return type(field, text);
      }
      // The classroom's canvas takes no taps, and with a pen no turns. It has a journey of its own.
      if (chance < 0.35 && has('figure') && !has('mode-pen')) {
        log.push('touch the figure');
        return chance < 0.28 ? tapFigure(place()) : drag(place(), place());
      }
      const control = oneOf(reachable(({ props }) => ROLES.includes(props.role)));
      log.push(control.props.testID ?? control.props.accessibilityLabel);
      press(control);
    }

    try {
      for (let step = 0; step <= steps; step++) {
        act();
        check(!faultIn(texts()), `"${faultIn(texts())}" is sound`);
        if (has('figure')) seeFigure('random-walk');
      }
    } catch (error) {
      throw new Error(`${error.message}\nAfter: ${log.slice(-25).join(' → ')}`);
    }
  });
});
