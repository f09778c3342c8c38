import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { second } from '../../../platform/clock';
import { inputOf, type Programs } from '../sound/programs';
import { keyFrameBefore } from './containers';
import type { Shot } from './shots';

const [width, height, framesPerSecond] = [1280, 720, 20];
/** At this rate the longest recording stays under 2 GB. Every shot is encoded alike, so they join as they are. */
const h264 = [
  ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '26', '-maxrate', '900k', '-bufsize', '1800k'],
  ...['-pix_fmt', 'yuv420p', '-bf', '0', '-g', String(5 * framesPerSecond), '-threads', '2'],
];
/** The shots and the film that joins them, with its sound. */
export const filmBytesPerSecond = 240_000;
const silence = ['-f', 'lavfi', '-i', 'anullsrc=r=48000:cl=mono', '-shortest', '-c:a', 'aac'];

/** Fits each track into its cell of a grid, frame by frame, since its size may change. The last row is centred. */
function gridGraph({ startMs, durationMs, tracks }: Shot): string {
  const columns = Math.ceil(Math.sqrt(tracks.length));
  const [cellWidth, cellHeight] = [width / columns, height / Math.ceil(tracks.length / columns)];
  const fit = `scale=${Math.floor(cellWidth)}:${cellHeight}:force_original_aspect_ratio=decrease:force_divisible_by=2:eval=frame`;
  const layers = tracks.map((track, index) => {
    const row = Math.floor(index / columns);
    const inRow = Math.min(columns, tracks.length - row * columns);
    const [x, y] = [width / 2 + ((index % columns) + 0.5 - inRow / 2) * cellWidth, (row + 0.5) * cellHeight];
    const shift = `setpts=PTS+(${(track.startMs - startMs) / second})/TB`;
    return `[under${index}];[${index}:v:0]${shift},${fit}[cell${index}];[under${index}][cell${index}]overlay=${x}-w/2:${y}-h/2`;
  });
  return `color=black:s=${width}x${height}:r=${framesPerSecond}:d=${durationMs / second}${layers.join('')}`;
}

async function renderShot(programs: Programs, shot: Shot, path: string): Promise<void> {
  const inputs = [];
  for (const track of shot.tracks) {
    const from = await keyFrameBefore(track.path, (shot.startMs - track.startMs) / second);
    // A still screen's frame may be long before the shot. Left to itself, ffmpeg would restart the graph at a new size.
    inputs.push('-noaccurate_seek', '-ss', String(from), '-reinit_filter', '0', '-threads', '1');
    inputs.push(...inputOf(track.path));
  }
  const frames = String((shot.durationMs / second) * framesPerSecond);
  const graph = ['-filter_complex', gridGraph(shot), '-filter_complex_threads', '1'];
  await programs.ffmpeg(['-copyts', ...inputs, ...graph, '-an', '-frames:v', frames, ...h264, path]);
}

/** Makes an MP4 one shot at a time, so that ffmpeg's graph and memory depend on the size of the grid alone. */
export async function renderFilm(
  programs: Programs,
  shots: Shot[],
  m4aPath: string | undefined,
  folder: string,
): Promise<string> {
  const [list, film] = [join(folder, 'shots'), join(folder, 'film')];
  const lines = [];
  for (const [index, shot] of shots.entries()) {
    await renderShot(programs, shot, join(folder, `shot${index}.mp4`));
    lines.push(`file shot${index}.mp4\nduration ${shot.durationMs / second}\n`);
  }
  await writeFile(list, lines.join(''));
  const sound = m4aPath ? [...inputOf(m4aPath), '-c:a', 'copy'] : silence;
  const mp4 = ['-c:v', 'copy', '-movflags', '+faststart', '-f', 'mp4'];
  await programs.ffmpeg(['-f', 'concat', '-i', `file:${list}`, ...sound, ...mp4, film]);
  return film;
}
