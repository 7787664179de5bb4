#include "sequencer/score/Draft.h"

namespace kb::sequencing {

void Draft::handle(const wire::SetPattern& message) {
  unplaced_.patterns[message.pattern] = std::make_shared<Pattern>(message);
  scoreChanged = true;
}

void Draft::handle(const wire::RemovePattern& message) {
  unplaced_.patterns.erase(message.pattern);
  scoreChanged = true;
}

void Draft::handle(const wire::SetPatternClips& message) {
  unplaced_.chanceSeed = message.chanceSeed;
  placements_.clear();
  for (size_t at = 0; at < message.patterns.size(); ++at) {
    placements_.push_back({message.patterns[at], message.startTicks[at], message.endTicks[at],
                           message.offsetTicks[at], message.continues[at] != 0});
  }
  scoreChanged = true;
}

void Draft::handle(const wire::SetOneShots& message) {
  unplaced_.oneShots.reset();
  for (const uint8_t pitch : message.pitches) unplaced_.oneShots[pitch % kPitchCount] = true;
  scoreChanged = true;
}

void Draft::handle(const wire::SetLanes& message) {
  uses_.clear();
  decltype(points_) kept;
  for (size_t at = 0; at < message.lanes.size(); ++at) {
    uses_.push_back({ParamTarget::listedIn(message, at), message.lanes[at], message.patterns[at]});
    kept.insert(points_.extract(message.lanes[at]));
  }
  points_.swap(kept);
  lanesChanged = true;
}

void Draft::handle(const wire::SetLanePoints& message) {
  auto points = std::make_shared<std::vector<LanePoint>>(message.ticks.size());
  for (size_t at = 0; at < points->size(); ++at)
    (*points)[at] = {message.ticks[at], message.values[at]};
  points_[message.lane] = std::move(points);
  lanesChanged = true;
}

Score Draft::score() const {
  Score score = unplaced_;
  auto& clips = score.clips;
  for (const Placement& placed : placements_) {
    const Pattern* pattern = score.pattern(placed.pattern);
    const Tick lastEnd = clips.empty() ? kAtOnce : clips.back().end;
    const Tick start = std::max(placed.start, lastEnd);
    if (!pattern || placed.end <= start) continue;
    clips.push_back({pattern, placed.start - placed.offset, start, placed.end, placed.end,
                     placed.continues && start == lastEnd});
  }
  for (size_t at = clips.size(); at-- > 1;) {
    if (clips[at].continues) clips[at - 1].soundsUntil = clips[at].soundsUntil;
  }
  return score;
}

std::vector<AutomatedParam> Draft::automatedParams() const {
  std::vector<AutomatedParam> params;
  for (const LaneUse& use : uses_) {
    const auto points = points_.find(use.lane);
    if (use.place.node == 0 || points == points_.end() || points->second->empty()) continue;
    auto param = std::ranges::find(params, use.place, &AutomatedParam::place);
    if (param == params.end()) param = params.insert(param, AutomatedParam{use});
    param->lanes.push_back({use.pattern, points->second});
  }
  return params;
}

}  // namespace kb::sequencing
