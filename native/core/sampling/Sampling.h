#pragma once

#include "sampling/kit/Kits.h"

namespace kb {

// Everything that plays or records audio files: kits, keys, audio clips and the microphone.
class Sampling {
 public:
  Sampling(EngineContext& context, Mixer& mixer)
      : fetcher_(context), kits_(context, mixer, fetcher_) {
    prepareInterpolation();
  }

  // Control thread.
  template <class Message>
  void handle(const Message& message) {
    wire::offer(message, fetcher_, kits_);
  }
  void commit() { kits_.commit(); }
  void poll() {
    fetcher_.beginPoll();
    kits_.poll();
  }

  // Audio thread.
  void beginBlock(const TransportInfo&) noexcept {}
  void addAudition(Signal&) noexcept {}

 private:
  sampling::Fetcher fetcher_;
  sampling::Kits kits_;
};

}  // namespace kb
