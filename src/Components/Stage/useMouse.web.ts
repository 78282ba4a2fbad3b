import { useEffect } from 'react';
import type { useMouse as native } from './useMouse';

const ZOOM_PER_PIXEL = 0.002;
const PIXELS_PER_LINE = 30;
/** A wheel has no end of its own: it has stopped after this many milliseconds. */
const WHEEL_REST = 150;

/** The wheel zooms, and a drag with the right or middle button pans. */
export const useMouse: typeof native = (target, controller, enabled) =>
  useEffect(() => {
    if (!enabled) return;
    const element = target.current as unknown as HTMLElement;
    const listening = new AbortController();
    const { signal } = listening;
    let resting: ReturnType<typeof setTimeout> | undefined;

    function zoom(event: WheelEvent): void {
      event.preventDefault();
      const pixels = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
      controller.begin();
      controller.zoom({ x: event.offsetX, y: event.offsetY }, Math.exp(-pixels * ZOOM_PER_PIXEL));
      clearTimeout(resting);
      resting = setTimeout(() => controller.end(), WHEEL_REST);
    }

    function pan({ button, clientX, clientY }: MouseEvent): void {
      if (button === 0) return;
      let last = { x: clientX, y: clientY };
      const move = (event: MouseEvent) => {
        controller.zoom(last, 1, event.clientX - last.x, event.clientY - last.y);
        last = { x: event.clientX, y: event.clientY };
      };
      const end = () => {
        window.removeEventListener('mousemove', move);
        controller.end();
      };
      controller.begin();
      window.addEventListener('mousemove', move, { signal });
      window.addEventListener('mouseup', end, { signal, once: true });
    }

    element.addEventListener('wheel', zoom, { signal, passive: false });
    element.addEventListener('mousedown', pan, { signal });
    return () => {
      listening.abort();
      clearTimeout(resting);
    };
  }, [target, controller, enabled]);
