import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

export const decodeWithFfmpeg = async (from, to, sampleRateHz) => {
  try {
    await promisify(execFile)('ffmpeg', [
      ...['-nostdin', '-loglevel', 'fatal', '-y'],
      // Left to itself, ffmpeg would also follow playlists to other files and hosts.
      ...['-protocol_whitelist', 'file', '-format_whitelist', 'mp3,mov'],
      ...['-i', `file:${from}`, '-map', '0:a:0', '-map_metadata', '-1'],
      ...['-ar', String(sampleRateHz), '-c:a', 'pcm_f32le'],
      ...['-f', 'wav', `file:${to}`],
    ]);
  } catch (error) {
    throw new Error(
      error.code === 'ENOENT'
        ? 'MP3 and M4A files need ffmpeg, which is not installed.'
        : 'Its audio is damaged and cannot be decoded.',
    );
  }
};
