import { attachFiles } from '../../src/services/attachments/attachFiles';
import type { ServiceContext } from '../../src/services/ServiceContext';
import {
  buildPickedFile,
  UNINTERRUPTED_CONTROL,
} from '../../test/operationHelpers';
import { readBlobBytes } from '../standIns/browserFiles';

/** Draws an empty room, in place of a photograph. */
export async function drawRoomPhoto(wallHue: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(1200, 900);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  const shapes: [string, string][] = [
    [`hsl(${wallHue} 25% 84%)`, 'M0 0h1200v900H0z'],
    [`hsl(${wallHue} 20% 72%)`, 'M0 0h300v600L0 780z'],
    ['#A9825C', 'M300 600h900v300H0V780z'],
    ['#F7F5F0', 'M300 580h900v24H302L0 785v-28zM520 140h420v330H520z'],
    ['#B5DCF5', 'M540 160h180v290H540zM740 160h180v290H740z'],
    ['#C4A07A', 'M520 660h400l-90 170H360z'],
  ];
  for (const [color, path] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return readBlobBytes(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

export async function attachSampleFile(
  context: ServiceContext,
  taskId: string,
  filename: string,
  bytes: Uint8Array,
): Promise<void> {
  await attachFiles(
    context,
    taskId,
    [buildPickedFile(context.fileSystem, filename, bytes)],
    UNINTERRUPTED_CONTROL,
  );
}
