import {
  BufferAttribute,
  BufferGeometry,
  DynamicDrawUsage,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  Mesh,
  type Material,
} from 'three';
import type { Shading } from '../../drawing/drawing';

/** The numbers that describe one mark: four each for `ends`, `ink` and `detail`, as the marks' material explains. */
const MARK_SIZE = 12;
/** Added to each new buffer, so that a small figure does not outgrow it with every face that comes into view. */
const SPARE_CORNERS = 16;

/**
 * A mesh whose buffers are written anew for each frame. They start small and double when full, because expo-gl
 * copies a whole array whatever range has changed.
 */
abstract class Layer<Geometry extends BufferGeometry> extends Mesh<Geometry, Material> {
  constructor(geometry: Geometry, material: Material) {
    super(geometry, material);
    this.frustumCulled = false;
    this.matrixAutoUpdate = false;
  }

  protected replaceGeometry(geometry: Geometry): void {
    this.geometry.dispose();
    this.geometry = geometry;
  }

  release(): void {
    this.geometry.dispose();
    this.material.dispose();
  }
}

const dynamic = (array: Float32Array | Uint16Array, size: number) =>
  new BufferAttribute(array, size).setUsage(DynamicDrawUsage);

function write(attribute: BufferAttribute | InstancedInterleavedBuffer, values: readonly number[]): void {
  attribute.array.set(values);
  attribute.addUpdateRange(0, values.length);
  attribute.needsUpdate = true;
}

export class ShadingLayer extends Layer<BufferGeometry> {
  private buffers?: { points: BufferAttribute; colors: BufferAttribute; indices: BufferAttribute };

  constructor(material: Material) {
    super(new BufferGeometry(), material);
  }

  show({ points, colors, indices }: Shading): void {
    let { buffers } = this;
    if (!buffers || buffers.points.array.length < points.length || buffers.indices.count < indices.length) {
      this.buffers = buffers = {
        points: dynamic(new Float32Array(2 * (points.length + 2 * SPARE_CORNERS)), 2),
        colors: dynamic(new Float32Array(2 * (colors.length + 4 * SPARE_CORNERS)), 4),
        indices: dynamic(new Uint16Array(2 * (indices.length + 3 * SPARE_CORNERS)), 1),
      };
      this.replaceGeometry(
        new BufferGeometry()
          .setAttribute('point', buffers.points)
          .setAttribute('color', buffers.colors)
          .setIndex(buffers.indices),
      );
    }
    write(buffers.points, points);
    write(buffers.colors, colors);
    write(buffers.indices, indices);
    this.geometry.setDrawRange(0, indices.length);
  }
}

export class MarkLayer extends Layer<InstancedBufferGeometry> {
  private buffer?: InstancedInterleavedBuffer;

  constructor(material: Material) {
    super(new InstancedBufferGeometry(), material);
  }

  show(marks: readonly number[]): void {
    let { buffer } = this;
    if (!buffer || buffer.array.length < marks.length) {
      this.buffer = buffer = new InstancedInterleavedBuffer(new Float32Array(2 * marks.length + MARK_SIZE), MARK_SIZE);
      buffer.setUsage(DynamicDrawUsage);
      const geometry = new InstancedBufferGeometry();
      geometry.setIndex([0, 1, 2, 2, 1, 3]);
      geometry.setAttribute('corner', new BufferAttribute(new Float32Array([0, 0, 1, 0, 0, 1, 1, 1]), 2));
      geometry.setAttribute('ends', new InterleavedBufferAttribute(buffer, 4, 0));
      geometry.setAttribute('ink', new InterleavedBufferAttribute(buffer, 4, 4));
      geometry.setAttribute('detail', new InterleavedBufferAttribute(buffer, 4, 8));
      this.replaceGeometry(geometry);
    }
    write(buffer, marks);
    this.geometry.instanceCount = marks.length / MARK_SIZE;
  }
}
