import type { ScreenPoint } from '../../drawing/View';

export interface Touch extends ScreenPoint {
  id: number;
}

/** What the one writing finger does. */
export interface Writing {
  down(at: ScreenPoint): void;
  move(to: ScreenPoint): void;
  up(): void;
  /** Takes back all since `down`. */
  cancel(): void;
}

/** A touch starts to write or pinch once it is this many points from where it landed. */
const SLOP = 6;
/** How far a hand that lies still may tremble, and how far it may slide as it settles, in points. */
const JITTER = 3;
const SETTLING = 12;
/** A stroke may yet prove to be half of a pinch, or a hand that settles, until it is this long and this old. */
const SURE = { distance: 24, ms: 150 };
/** Touches that land within this many milliseconds are one act. */
const TOGETHER_MS = 120;
/** A touch that stays still for longer is a hand, and leaves no mark. */
const REST_MS = 600;

interface Contact {
  path: ScreenPoint[];
  /** How far it has been from where it landed. */
  reach: number;
  landedAt: number;
  /** Those that landed together with it. */
  partners: Contact[];
  /** It lay there while another finger wrote, so it does nothing until it lifts. */
  resting: boolean;
}

interface Action {
  /** One writes, and two pinch. */
  fingers: Contact[];
  beganAt: number;
  /** Where the fingers were when the newest touch landed. */
  marks: ScreenPoint[];
}

const distance = (a: ScreenPoint, b: ScreenPoint) => Math.hypot(a.x - b.x, a.y - b.y);
const placeOf = ({ path }: Contact) => path[path.length - 1];

/** A hand slides along with the pen, and was there well before it. */
function isPinch(a: Contact, b: Contact): boolean {
  const along = (axis: 'x' | 'y') => (placeOf(a)[axis] - a.path[0][axis]) * (placeOf(b)[axis] - b.path[0][axis]);
  return along('x') + along('y') < 0 && Math.abs(a.landedAt - b.landedAt) < REST_MS;
}

/**
 * Tells writing from pinching, and both from a resting hand. Gesture Handler gives neither a touch's size nor, for
 * each touch, its kind, so they are told apart by how they move.
 */
export class Fingers {
  private readonly contacts = new Map<number, Contact>();
  private action: Action | null = null;

  constructor(
    private readonly writing: Writing,
    /** Hears where two pinching fingers are, and of none when the pinch ends. */
    private readonly pinch: (places: ScreenPoint[]) => void,
  ) {}

  /** Takes all the touches that are down, since Android drops a touch event when another follows in the same frame. */
  update(touches: readonly Touch[], now: number): void {
    for (const [id, contact] of this.contacts) {
      if (touches.some((touch) => touch.id === id)) continue;
      this.contacts.delete(id);
      this.lift(contact, now);
    }
    for (const { id, x, y } of touches) {
      const contact = this.contacts.get(id);
      if (!contact) this.land(id, { x, y }, now);
      else if (distance(placeOf(contact), { x, y }) > 0) this.move(contact, { x, y }, now);
    }
  }

  /** The system has taken the touches away. What was written stays, and nothing leaves a dot. */
  interrupt(): void {
    this.finish();
    this.contacts.clear();
  }

  private land(id: number, at: ScreenPoint, now: number): void {
    const partners = [...this.contacts.values()].filter(({ landedAt }) => now - landedAt < TOGETHER_MS);
    const contact = { path: [at], reach: 0, landedAt: now, partners, resting: false };
    for (const partner of partners) partner.partners.push(contact);
    this.contacts.set(id, contact);
    if (this.action) this.action.marks = this.action.fingers.map(placeOf);
  }

  private move(contact: Contact, to: ScreenPoint, now: number): void {
    if (contact.resting) return;
    contact.path.push(to);
    contact.reach = Math.max(contact.reach, distance(contact.path[0], to));
    if (!this.action?.fingers.includes(contact)) {
      if (contact.reach >= SLOP) this.join(contact, now);
    } else if (this.action.fingers.length === 1) this.writing.move(to);
    else this.pinch(this.action.fingers.map(placeOf));
  }

  /** A touch that has no part yet has moved. */
  private join(contact: Contact, now: number): void {
    if (!this.action) return this.write(contact, now);
    const { fingers, beganAt, marks } = this.action;
    const [first] = fingers;
    const unsure = fingers.length === 1 && (first.reach < SURE.distance || now - beganAt < SURE.ms);
    const still = contact.landedAt > beganAt && fingers.every((one, i) => distance(placeOf(one), marks[i]) < JITTER);
    if (unsure && (contact.partners.includes(first) || (!still && isPinch(first, contact)))) {
      this.writing.cancel();
      this.start([first, contact], now);
      this.pinch([first.path[0], contact.path[0]]);
      this.pinch([first, contact].map(placeOf));
    } else if (still && (unsure || contact.reach >= SURE.distance)) {
      // What moved first was the hand, which has come to rest.
      if (unsure) this.writing.cancel();
      this.finish();
      contact.resting = false;
      this.write(contact, now);
    }
  }

  private write(contact: Contact, now: number): void {
    this.start([contact], now);
    const [start, ...rest] = contact.path;
    this.writing.down(start);
    for (const point of rest) this.writing.move(point);
  }

  private lift(contact: Contact, now: number): void {
    this.dropSettledHand(now);
    if (this.action?.fingers.includes(contact)) return this.finish();
    const tapped = now - contact.landedAt <= REST_MS && contact.partners.length === 0;
    if (!tapped || contact.resting || this.action) return;
    this.write(contact, now);
    this.finish();
  }

  private dropSettledHand(now: number): void {
    if (this.action?.fingers.length !== 1) return;
    const [finger] = this.action.fingers;
    if (finger.reach >= SETTLING || now - this.action.beganAt <= REST_MS) return;
    this.writing.cancel();
    this.action = null;
    finger.resting = true;
  }

  private start(fingers: Contact[], now: number): void {
    this.action = { fingers, beganAt: now, marks: fingers.map(placeOf) };
  }

  private finish(): void {
    if (!this.action) return;
    if (this.action.fingers.length === 1) this.writing.up();
    else this.pinch([]);
    this.action = null;
    for (const contact of this.contacts.values()) contact.resting = true;
  }
}
