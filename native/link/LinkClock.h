#pragma once

#include <functional>
#include <memory>

#include "sequencer/OutsideClock.h"

namespace ableton {
class Link;
}

namespace kb {

// Tempo sync through Ableton Link. Its seconds are those of Link's own clock, which on Apple's
// systems is the host time that the audio device gives.
class LinkClock final : public OutsideClock {
 public:
  // Both are called on Link's thread.
  LinkClock(std::function<void(size_t)> onPeerCount, std::function<void(double)> onTempo);
  ~LinkClock();

  // Any thread but the audio thread. The network is not touched until it is enabled.
  void setEnabled(bool enabled);
  double nowSeconds() const;

  // Audio thread.
  Reading read(const Question& question) noexcept override;
  void proposeTempo(double tempoBpm, double atSeconds) noexcept override;

 private:
  std::unique_ptr<ableton::Link> link_;

  // Audio thread.
  double offeredTempoBpm_ = 0, searchEndSeconds_ = 0;
  bool wasAlone_ = false;
};

}  // namespace kb
