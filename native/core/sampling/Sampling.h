#pragma once

#include "mixer/Mixer.h"

namespace kb {

// Everything that plays or records audio files: kits, keys, audio clips and the microphone.
class Sampling {
 public:
  Sampling(EngineContext&, Mixer&) {}

  // Audio thread.
  void beginBlock(const TransportInfo&) noexcept {}
  void addAudition(Signal&) noexcept {}
};

}  // namespace kb
