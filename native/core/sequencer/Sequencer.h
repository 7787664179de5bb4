#pragma once

#include "mixer/Mixer.h"

namespace kb {

// Keeps time, and plays the song and the player's notes on the mixer's instruments.
class Sequencer {
 public:
  Sequencer(EngineContext&, Mixer&) {}

  // Audio thread. Sends out the next block's events, and says where the song is in that block.
  const TransportInfo& advance() noexcept { return transport_; }
  void addMetronome(Signal&) noexcept {}

 private:
  TransportInfo transport_;
};

}  // namespace kb
