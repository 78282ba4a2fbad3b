/** The tree that the grammar makes of one clause. It says how the words group, and nothing of the figure. */
import type { Shape } from '../../../geometry/conditions/types';

export type PointNoun =
  | 'point'
  | 'vertex'
  | 'midpoint'
  | 'divider'
  | 'centre'
  | 'centroid'
  | 'circumcentre'
  | 'incentre'
  | 'orthocentre'
  | 'circleCentre'
  | 'sphereCentre'
  | 'crossing'
  | 'projection'
  | 'foot'
  | 'reflection'
  | 'pointOn'
  | 'pointIn'
  | 'pointOff'
  | 'rightCorner';

export type LineNoun =
  | 'line'
  | 'segment'
  | 'extension'
  | 'backExtension'
  | 'ray'
  | 'edge'
  | 'lateralEdge'
  | 'baseEdge'
  | 'side'
  | 'hypotenuse'
  | 'leg'
  | 'diagonal'
  | 'spaceDiagonal'
  | 'faceDiagonal'
  | 'height'
  | 'slantHeight'
  | 'generatrix'
  | 'axis'
  | 'diameter'
  | 'radius'
  | 'chord'
  | 'vector'
  | 'bisector'
  | 'median'
  | 'commonLine'
  | 'width'
  | 'cornerEdges'
  | 'otherEdges';

export type SurfaceNoun =
  | 'plane'
  | 'face'
  | 'base'
  | 'top'
  | 'bases'
  | 'lateralFace'
  | 'surface'
  | 'cornerFaces'
  | 'axialSection'
  | 'section'
  | 'sectionBy'
  | 'adjacentFaces'
  | 'diagonalPlane'
  | 'crossSection'
  | 'adjacentSides'
  | 'net'
  | 'polygon'
  | 'circle'
  | 'circumcircle'
  | 'incircle'
  | 'semicircle'
  | 'sector'
  | 'arc';

export type SolidNoun =
  | 'pyramid'
  | 'tetrahedron'
  | 'skewQuadrilateral'
  | 'prism'
  | 'frustum'
  | 'cube'
  | 'box'
  | 'parallelepiped'
  | 'octahedron'
  | 'polyhedron'
  | 'cone'
  | 'cylinder'
  | 'coneFrustum'
  | 'sphere'
  | 'circumsphere'
  | 'insphere'
  | 'midsphere'
  | 'largestSphere'
  | 'remainder'
  | 'it'
  | 'they';

export type MeasureNoun =
  | 'length'
  | 'perimeter'
  | 'area'
  | 'volume'
  | 'surfaceArea'
  | 'lateralArea'
  | 'baseArea'
  | 'distance'
  | 'angle'
  | 'angleBetween'
  | 'dihedralBetween'
  | 'obtuseBetween'
  | 'dihedral'
  | 'sectorAngle'
  | 'apexAngle'
  | 'baseAngle'
  | 'size';

export type Noun = PointNoun | LineNoun | SurfaceNoun | SolidNoun | MeasureNoun;

/** A noun, letters, or both: 底面, PA, 正方形ABCD. */
export interface Nominal {
  kind: 'nominal';
  noun?: Noun;
  /** As written: `P-ABCD`, `A1B1`, `α`. */
  names: string[];
  /** Its owners, which stand before 的. */
  of: Node[];
  /** What a projection falls on, or what a section cuts. */
  onto?: Node[];
  /** The factor in 的2倍. */
  times?: Node;
  /** The end that a dividing point is near, or the corner that edges start from. */
  near?: string[] | null;
  /** What stands before it to describe it: 边长为2的. */
  where?: Statement[];
  /** Its number of sides, or of equal parts. */
  count?: number | null;
  /** How many of them the text speaks of: 三条. */
  quantity?: number;
  /** That of a polygon, or of a solid's base. */
  shape?: Shape;
  /** The shape of each of a solid's faces. */
  faces?: Shape;
  form?: 'regular' | 'right' | 'acute' | 'obtuse' | 'vessel' | null;
  inscribed?: boolean;
  /** Which is meant once a figure is cut or folded: 原, 截去的, 所得. */
  piece?: 'whole' | 'cutOff' | 'made';
  /** What its several things are to each other: 互相垂直的, 全等的. */
  mutual?: 'perpendicular' | 'congruent' | null;
  /** Set on 圆面. */
  isDisc?: boolean;
  /** Set on 截面 before letters. */
  isSection?: boolean;
  /** Set on a pyramid with a lateral edge at right angles to its base. */
  hasUprightEdge?: boolean;
  /** Set after 与, which parts a list in two. */
  opposed?: boolean;
  /** 所有, 两个, 该, 一个, 另一个. */
  article?: 'every' | 'both' | 'the' | 'a' | 'another' | null;
}

export type Sign =
  | '+'
  | '-'
  | '*'
  | '/'
  | ':'
  | 'negative'
  | 'sqrt'
  | 'square'
  | 'cube'
  | '·'
  | 'bars'
  | 'abs'
  | 'sin'
  | 'cos'
  | 'tan'
  | 'arcsin'
  | 'arccos'
  | 'arctan';

export interface Unit {
  /** The unit of length, of which this is a power. */
  length: 'mm' | 'cm' | 'dm' | 'm' | 'km';
  power: number;
}

export type Node =
  | Nominal
  | { kind: 'number'; text: string }
  | { kind: 'letter'; name: string }
  | { kind: 'measured'; amount: Node; unit: Unit | 'degree' }
  | { kind: 'operation'; sign: Sign; of: Node[] };

export type Verb =
  | 'be'
  | '='
  | '<'
  | '>'
  | '≤'
  | '≥'
  | 'same'
  | 'perpendicular'
  | 'parallel'
  | 'parallelAndEqual'
  | 'on'
  | 'in'
  | 'off'
  | 'skew'
  | 'between'
  | 'strictlyBetween'
  | 'coplanar'
  | 'collinear'
  | 'through'
  | 'bisect'
  | 'bisectAtRightAngles'
  | 'meet'
  | 'makeAngle'
  | 'tangent'
  | 'inscribed'
  | 'near'
  | 'sameSide'
  | 'oppositeSides'
  | 'congruent'
  | 'turned'
  | 'differ'
  | 'exceed'
  | 'fallShort'
  | 'sameBase'
  | 'sameHeight'
  | 'sameBaseAndHeight'
  | 'arrive';

export interface Predicate {
  verb: Verb;
  object: Node[];
  /** 分别 pairs the first subject with the first object, and so on. 两两 pairs the subjects with each other. */
  manner?: 'inTurn' | 'mutually' | null;
  /** The points after 于, at which things meet. */
  at?: string[] | null;
  /** The angle after 成, the difference after 比, or the figure that the subject is a turned copy of. */
  amount?: Node;
  /** Written as a sign, so that the next sign continues from its object: AB∥CD∥EF. */
  sign?: boolean;
}

/** With no subject it goes on speaking of the last one. */
export interface Relation {
  kind: 'relation';
  subject: Node[] | null;
  predicates: Predicate[];
}

export type Statement =
  | Relation
  /** Things that are only named: 在正方体中. */
  | { kind: 'mention' | 'join' | 'remove' | 'truncate' | 'askShare'; of: Node[] }
  | { kind: 'ask'; of: Node[]; unit?: Unit | null }
  /** A question whose answer is no number, a question whether something exists, and the statement that it does. */
  | { kind: 'askOther' | 'exists' | 'thereIs' }
  | { kind: 'askPosition'; point: string }
  | { kind: 'fold'; what: Node[]; about: Node[]; into: Node[] | null; angle?: Node | null }
  | { kind: 'revolve'; what: Node[]; axis: Node | null }
  | { kind: 'firstPicture' | 'rolled' }
  | { kind: 'coordinates'; point: string; of: Node[] }
  | { kind: 'choose'; count: number }
  /** `prove`, `list` and `suppose` say how what follows is meant: 求证, 求:, 若. */
  | { kind: 'prove' | 'list' | 'suppose' };
