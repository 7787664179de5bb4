#pragma once

#include "params/Strip.h"
#include "sequencer/score/Draft.h"
#include "sequencer/score/SongPlayer.h"

namespace kb::sequencing {

// Writes down what a track's instrument is told over a range of the song. It runs the player that
// is heard, so the two cannot differ. Control thread.
class Listing final : private Stage {
 public:
  Listing(EngineContext& context, uint32_t strip) : context_(context), strip_(strip) {}

  void reply(const Draft& draft, Tick startTick, Tick endTick) {
    uint32_t lastNoteId = 0;
    Outlet outlet(*this, strip_, lastNoteId);
    const Hands hands(context_, *this);
    SongPlayer player(outlet, hands, context_.reports);
    Score score = draft.score();
    auto params = draft.automatedParams();
    std::erase_if(params, [this](const AutomatedParam& param) {
      return !param.place.isControllerOf(strip_);
    });
    player.swapScore(score);
    player.wakeAutomation().swapParams(params);

    const TempoMap tempos(context_.sampleRateHz);
    Stretch stretch{.motion = Motion::kPlaying, .entry = Stretch::kJump, .tempos = &tempos};
    for (tick_ = startTick; tick_ < endTick; stretch.entry = Stretch::kOnward) {
      stretch.from = tick_;
      stretch.to = tick_ + 1;
      player.play(stretch);
      tick_ = std::min(player.quietUntil(), player.isGliding() ? tick_ + kGlideStepTicks : kNever);
    }
    tick_ = endTick;
    player.play({.entry = Stretch::kJump});

    if (ticks_.empty()) return;
    context_.replies.add(wire::ListedEvents{strip_, ticks_, kinds_, ids_, pitches_, values_});
  }

 private:
  // About a hundredth of a second at 120 BPM.
  static constexpr Tick kGlideStepTicks = 20;

  void play(uint32_t, const Event& event) noexcept override {
    ticks_.push_back(static_cast<int32_t>(tick_));
    kinds_.push_back(event.kind);
    ids_.push_back(event.id);
    pitches_.push_back(event.pitch);
    values_.push_back(event.value);
  }
  void setParam(uint32_t strip, uint32_t index, float value, int) noexcept override {
    play(strip, {.kind = Event::kController, .id = index - params::Strip::kCount, .value = value});
  }
  void markLive(uint32_t) noexcept override {}
  int latencyFrames() const noexcept override { return 0; }

  EngineContext& context_;
  const uint32_t strip_;
  Tick tick_ = 0;
  std::vector<int32_t> ticks_;
  std::vector<uint8_t> kinds_, pitches_;
  std::vector<uint32_t> ids_;
  std::vector<float> values_;
};

}  // namespace kb::sequencing
