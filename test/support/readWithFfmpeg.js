import {execFileSync} from 'node:child_process';

const run = (program, options, file, after = '') =>
  execFileSync(
    program,
    [...`-v error ${options}`.split(' '), file, ...after.split(' ')].filter(
      Boolean,
    ),
    {maxBuffer: 1 << 30},
  );

/** An independent reading of a stereo file: `{codec, sampleRateHz, left, right}`. */
export const readWithFfmpeg = file => {
  const [stream] = JSON.parse(
    run('ffprobe', '-show_streams -of json', file),
  ).streams;
  const bytes = new Uint8Array(run('ffmpeg', '-i', file, '-f f32le -'));
  const samples = new Float32Array(bytes.buffer);
  const side = first =>
    new Float32Array(samples.length / 2).map(
      (_, frame) => samples[2 * frame + first],
    );
  return {
    codec: stream.codec_name,
    sampleRateHz: Number(stream.sample_rate),
    left: side(0),
    right: side(1),
  };
};
