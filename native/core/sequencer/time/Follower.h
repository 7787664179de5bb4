#pragma once

#include "sequencer/OutsideClock.h"
#include "sequencer/time/Transport.h"

namespace kb::sequencing {

// Keeps the transport with an outside clock. Audio thread.
class Follower {
 public:
  explicit Follower(Transport& transport) : transport_(transport) {}

  // Before each block, which will be heard at `atSeconds`.
  void follow(OutsideClock& clock, double atSeconds) noexcept {
    const double barTicks = transport_.barTicks();
    const Reading reading =
        clock.read({atSeconds, barTicks / kTicksPerQuarter, transport_.ownTempo()});
    const double tempo = std::clamp<double>(reading.tempoBpm, wire::kMinTempo, wire::kMaxTempo);
    ticksPerSecond_ = tempo * kTicksPerQuarter / 60;
    const double tick =
        reading.quarters * kTicksPerQuarter + (atSeconds - reading.atSeconds) * ticksPerSecond_;
    const bool leads = reading.leader != Reading::kNobody && reading.tempoBpm > 0 &&
                       std::abs(tick) < kFarthestTick;
    const bool hostPlays = leads && reading.leader == Reading::kPlayingHost;

    transport_.shareTempo(leads ? tempo : 0);
    if (std::exchange(hostPlayed_, hostPlays) != hostPlays) {
      hostPlays ? startWithHost(tick) : transport_.stop();
    } else if (hostPlays) {
      keepWithHost(tick);
    } else if (leads && reading.leader == Reading::kPeers) {
      keepInPhase(std::remainder(tick - transport_.runningTick(), barTicks), barTicks);
    }
  }

 private:
  using Reading = OutsideClock::Reading;

  static constexpr double kFarthestTick = 1e15;
  // Each correction makes audio clips skip, so smaller errors are left alone.
  static constexpr double kToleratedSeconds = 0.0005;
  // Up to an eighth note is made up by playing on; more would bunch the notes together.
  static constexpr double kLongestSlipTicks = kTicksPerQuarter / 2.0;

  // False if the error is too large to make up.
  bool slip(double errorTicks) noexcept {
    if (std::abs(errorTicks) < kToleratedSeconds * ticksPerSecond_) return true;
    if (std::abs(errorTicks) > kLongestSlipTicks || transport_.hasJustJumped()) return false;
    transport_.slip(errorTicks);
    return true;
  }

  // A start waits for the peers' bar to come round. A song under way goes to the nearest place that
  // is in phase.
  void keepInPhase(double errorTicks, double barTicks) noexcept {
    if (slip(errorTicks)) return;
    const double tick = transport_.runningTick();
    if (transport_.motion() == Motion::kLeadingIn && errorTicks > 0) errorTicks -= barTicks;
    if (transport_.motion() == Motion::kPlaying) {
      const bool inLoop = transport_.loops() && nearest(tick) >= transport_.loop().startTick;
      if (tick + errorTicks < (inLoop ? transport_.loop().startTick : 0)) errorTicks += barTicks;
      if (nearest(tick + errorTicks) >= transport_.wrapTick()) errorTicks -= barTicks;
    }
    transport_.leap(errorTicks);
  }

  double loopTicks() const noexcept {
    return transport_.loop().endTick - transport_.loop().startTick;
  }

  // The host's time runs straight on while the song goes round its loop.
  double songTickOf(double hostTick) const noexcept {
    if (!transport_.loops() || nearest(hostTick) < transport_.loop().endTick) return hostTick;
    return hostTick - floorTo(nearest(hostTick) - transport_.loop().startTick, loopTicks());
  }

  // A host counts in with positions below zero. One that starts on a beat is a little past it by
  // the time that this block is heard, and the notes on that beat are still owed.
  void startWithHost(double hostTick) noexcept {
    const double tick = songTickOf(hostTick);
    const Tick beat = floorTo(nearest(tick), transport_.beatTicks());
    const Tick start =
        std::max<Tick>(tick - beat < kLongestSlipTicks / 4 ? beat : nearest(tick), 0);
    transport_.stop();
    transport_.seek(start);
    transport_.play(std::max<Tick>(-nearest(tick), 0));
    transport_.slip(tick - transport_.runningTick());
  }

  void keepWithHost(double hostTick) noexcept {
    if (transport_.motion() == Motion::kStopped) return;
    const double errorTicks = songTickOf(hostTick) - transport_.runningTick();
    if (!slip(transport_.loops() ? std::remainder(errorTicks, loopTicks()) : errorTicks)) {
      startWithHost(hostTick);
    }
  }

  Transport& transport_;
  double ticksPerSecond_ = 0;
  bool hostPlayed_ = false;
};

}  // namespace kb::sequencing
