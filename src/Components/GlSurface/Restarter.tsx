import { Component, type ReactNode } from 'react';
import type { SurfaceEvents } from './useSurface';

const MOST_RESTARTS = 3;
/** A canvas that is lost this long after its first frame had worked, and the count of restarts begins anew. */
const WORKED_AFTER_MS = 1000;

interface State {
  /** Why the canvas is down. It is unmounted for as long as this is set. */
  fault: { error: unknown } | null;
  givenUp: boolean;
}

/**
 * Mounts a canvas afresh when it loses its surface, or throws because the surface died before it could start. A fault
 * that keeps coming back goes on to the screen's error page.
 */
export class Restarter extends Component<{ children: (surface: SurfaceEvents) => ReactNode }, State> {
  state: State = { fault: null, givenUp: false };
  private restarts = 0;
  private firstDrawnAt: number | null = null;

  private readonly surface: SurfaceEvents = {
    onDrawn: () => void (this.firstDrawnAt ??= Date.now()),
    onLost: () => this.setState({ fault: { error: new Error('The GL surface was lost.') } }),
  };

  static getDerivedStateFromError(error: unknown) {
    return { fault: { error } };
  }

  componentDidMount() {
    this.recover();
  }

  componentDidUpdate() {
    this.recover();
  }

  private recover() {
    if (!this.state.fault) return;
    if (this.firstDrawnAt !== null && Date.now() - this.firstDrawnAt >= WORKED_AFTER_MS) this.restarts = 0;
    this.firstDrawnAt = null;
    if (this.restarts++ < MOST_RESTARTS) this.setState({ fault: null });
    else this.setState({ givenUp: true });
  }

  render() {
    const { fault, givenUp } = this.state;
    if (givenUp) throw fault?.error;
    return !fault && this.props.children(this.surface);
  }
}
