#include "sequencer/Ensemble.h"

#include "sequencer/score/Listing.h"

namespace kb::sequencing {

constexpr size_t kMaxReportedParams = 4096;

Ensemble::Ensemble(EngineContext& context, Stage& stage, const Hearing& hearing)
    : context_(context), stage_(stage), hands_(context, stage), log_(context.reports, hearing) {
  reportedNodes_.reserve(kMaxReportedParams);
  reportedIndexes_.reserve(kMaxReportedParams);
  reportedValues_.reserve(kMaxReportedParams);
}

void Ensemble::handle(const wire::SetStrip& message) {
  Member& member = members_[message.node];
  if (member.performer) return;
  member.performer = std::make_shared<Performer>(Outlet(stage_, message.node, lastNoteId_), hands_,
                                                 context_.reports, log_);
  membersChanged_ = true;
}

void Ensemble::handle(const wire::DestroyNode& message) {
  if (members_.erase(message.node) == 0) return;
  context_.commands.post([this, message] {
    if (Performer* performer = performerOf(message.node)) {
      performer->keys.releaseAll({.atSeconds = context_.heardAtSeconds});
      performer->song.play({.entry = Stretch::kJump});
    }
  });
  membersChanged_ = true;
}

void Ensemble::handle(const wire::TouchParam& message) {
  context_.commands.post([this, message] {
    hands_.touch({message.node, message.index}, message.touched);
  });
}

void Ensemble::handle(const wire::ListEvents& message) {
  for (const auto& [strip, member] : members_) {
    Listing(context_, strip)
        .reply(member.draft, nearest(message.startTick), nearest(message.endTick));
  }
}

void Ensemble::commit() {
  if (std::exchange(membersChanged_, false)) {
    std::vector<std::shared_ptr<Performer>> performers;
    performers.reserve(members_.size());
    for (const auto& [strip, member] : members_) performers.push_back(member.performer);
    context_.commands.post(
        [this, performers = std::move(performers)]() mutable { performers_.swap(performers); });
  }
  if (std::exchange(draftsChanged_, false)) {
    for (auto& [strip, member] : members_) {
      SongPlayer* song = &member.performer->song;
      if (std::exchange(member.draft.scoreChanged, false)) {
        context_.commands.post(
            [song, score = member.draft.score()]() mutable { song->swapScore(score); });
      }
      if (std::exchange(member.draft.lanesChanged, false)) {
        context_.commands.post([song, params = member.draft.automatedParams()]() mutable {
          song->wakeAutomation().swapParams(params);
        });
      }
    }
  }
  if (std::exchange(paramsWereSet_, false)) {
    context_.commands.post([this] {
      hands_.restoreTurns();
      for (const auto& performer : performers_) performer->song.wakeAutomation().markOverwritten();
    });
  }
}

Performer* Ensemble::performerOf(uint32_t strip) const noexcept {
  const auto stripOf = [](const auto& performer) { return performer->outlet.strip; };
  const auto found = std::ranges::lower_bound(performers_, strip, {}, stripOf);
  return found != performers_.end() && stripOf(*found) == strip ? found->get() : nullptr;
}

void Ensemble::play(std::span<const Stretch> stretches) noexcept {
  if (hands_.update()) {
    for (const auto& performer : performers_) performer->song.wakeAutomation();
  }
  for (const Stretch& stretch : stretches) {
    for (const auto& performer : performers_) {
      performer->song.play(stretch);
      performer->keys.play(stretch);
    }
  }
  log_.flush();
  if (context_.isReportBlock) reportAutomatedValues();
}

void Ensemble::reportAutomatedValues() noexcept {
  const bool hadAny = !reportedNodes_.empty();
  reportedNodes_.clear();
  reportedIndexes_.clear();
  reportedValues_.clear();
  for (const auto& performer : performers_) {
    for (const AutomatedParam& param : performer->song.automation().params()) {
      if (!param.laneValue || reportedNodes_.size() == kMaxReportedParams) continue;
      reportedNodes_.push_back(param.place.node);
      reportedIndexes_.push_back(param.place.index);
      reportedValues_.push_back(*param.laneValue);
    }
  }
  const wire::AutomatedValues report{reportedNodes_, reportedIndexes_, reportedValues_};
  if (!reportedNodes_.empty()) {
    context_.reports.pushIfRoomy(report);
  } else if (hadAny) {
    context_.reports.push(report);
  }
}

}  // namespace kb::sequencing
