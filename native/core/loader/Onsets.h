#pragma once

#include "loader/AudioReader.h"

namespace kb::loading {

struct Onset {
  int frame;         // Just before the hit, so that a cut there keeps its attack.
  float strengthDb;  // How far the sound rises.
};

// Onsets this near either end of a stretch are unsure, so stretches should overlap by it.
inline constexpr double kOnsetContextSeconds = 0.1;

// Finds where hits begin, by sudden rises in any of eight bands, so that a quiet hat is found over
// a ringing kick. `peak` is the whole recording's, and sets what is too quiet to count.
std::vector<Onset> findOnsets(Stretch& sound, double sampleRateHz, float peak);

// Stretches that start on a multiple of this agree on the onsets where they overlap.
int onsetHopFrames(double sampleRateHz);

}  // namespace kb::loading
