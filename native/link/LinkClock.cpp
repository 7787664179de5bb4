#include "LinkClock.h"

#include <ableton/Link.hpp>
#include <utility>

namespace kb {
namespace {

// Finding a session takes Link well under this.
constexpr double kSearchSeconds = 3;

std::chrono::microseconds microsOf(double seconds) {
  return std::chrono::round<std::chrono::microseconds>(std::chrono::duration<double>(seconds));
}

}  // namespace

LinkClock::LinkClock(std::function<void(size_t)> onPeerCount, std::function<void(double)> onTempo)
    : link_(std::make_unique<ableton::Link>(Question().ownTempoBpm)) {
  link_->setNumPeersCallback(std::move(onPeerCount));
  link_->setTempoCallback(std::move(onTempo));
}

LinkClock::~LinkClock() = default;

void LinkClock::setEnabled(bool enabled) { link_->enable(enabled); }

double LinkClock::nowSeconds() const {
  return std::chrono::duration<double>(link_->clock().micros()).count();
}

OutsideClock::Reading LinkClock::read(const Question& question) noexcept {
  const bool enabled = link_->isEnabled();
  const bool alone = enabled && link_->numPeers() == 0;
  if (!std::exchange(wasAlone_, alone) && alone) searchEndSeconds_ = nowSeconds() + kSearchSeconds;

  if (enabled && !alone) {
    offeredTempoBpm_ = 0;
    const auto session = link_->captureAudioSessionState();
    return {Reading::kPeers, session.tempo(),
            session.beatAtTime(microsOf(question.atSeconds), question.barQuarters),
            question.atSeconds};
  }
  // Link holds the song's tempo for whoever joins later. But a tempo that is set just as Link finds
  // an older session would overwrite everyone's, so none is set while it searches.
  if (offeredTempoBpm_ != question.ownTempoBpm && !(alone && nowSeconds() < searchEndSeconds_)) {
    offeredTempoBpm_ = question.ownTempoBpm;
    proposeTempo(offeredTempoBpm_, question.atSeconds);
  }
  return {};
}

void LinkClock::proposeTempo(double tempoBpm, double atSeconds) noexcept {
  auto session = link_->captureAudioSessionState();
  session.setTempo(tempoBpm, microsOf(atSeconds));
  link_->commitAudioSessionState(session);
}

}  // namespace kb
