/** Readings of a spectrum that are quick enough to take by the thousand. */

/**
 * The peak level of the tone at `hz`, by Goertzel's recurrence. Other tones leak into it, unless all
 * make whole cycles in the samples or the samples are `tapered`.
 */
export const toneLevel = (samples, hz, rateHz) => {
  const turn = 2 * Math.cos((2 * Math.PI * hz) / rateHz);
  let last = 0;
  let before = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const next = samples[frame] - before + turn * last;
    before = last;
    last = next;
  }
  return (
    (2 *
      Math.sqrt(
        Math.max(last * last + before * before - turn * last * before, 0),
      )) /
    samples.length
  );
};

/** A Blackman-Harris window that keeps levels. Tones four cycles apart leak less than −92 dB. */
export const tapered = samples =>
  samples.map((sample, frame) => {
    const cosine = order =>
      Math.cos((2 * Math.PI * order * frame) / samples.length);
    return (
      sample *
      (1 - 1.361087 * cosine(1) + 0.393812 * cosine(2) - 0.032557 * cosine(3))
    );
  });
