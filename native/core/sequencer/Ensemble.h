#pragma once

#include "sequencer/live/LiveKeys.h"
#include "sequencer/score/Draft.h"
#include "sequencer/score/SongPlayer.h"

namespace kb::sequencing {

// All that plays on one strip. Audio thread.
struct Performer {
  Performer(const Outlet& toStrip, const Hands& hands, ReportQueue& reports, PlayedLog& log)
      : outlet(toStrip), song(outlet, hands, reports), keys(outlet, log) {}

  Outlet outlet;
  SongPlayer song;
  LiveKeys keys;
};

// Keeps a performer for every strip, and hands each one its notes and lanes.
class Ensemble {
 public:
  Ensemble(EngineContext& context, Stage& stage, const Hearing& hearing);

  // Control thread.
  void handle(const wire::SetStrip& message);
  void handle(const wire::DestroyNode& message);
  void handle(const wire::SetParam&) { paramsWereSet_ = true; }
  void handle(const wire::TouchParam& message);
  void handle(const wire::ListEvents& message);
  template <class Message>
  requires wire::Handles<Draft, Message>
  void handle(const Message& message) {
    const auto member = members_.find(message.strip);
    if (member == members_.end()) return;
    member->second.draft.handle(message);
    draftsChanged_ = true;
  }
  void commit();

  // Audio thread.
  std::span<const std::shared_ptr<Performer>> performers() const noexcept { return performers_; }
  Performer* performerOf(uint32_t strip) const noexcept;
  Hands& hands() noexcept { return hands_; }
  PlayedLog& log() noexcept { return log_; }
  void play(std::span<const Stretch> stretches) noexcept;

 private:
  struct Member {
    std::shared_ptr<Performer> performer;
    Draft draft;
  };

  void reportAutomatedValues() noexcept;

  EngineContext& context_;
  Stage& stage_;

  // Control thread.
  std::map<uint32_t, Member> members_;
  bool membersChanged_ = false, draftsChanged_ = false, paramsWereSet_ = false;

  // Audio thread.
  Hands hands_;
  PlayedLog log_;
  uint32_t lastNoteId_ = 0;
  std::vector<std::shared_ptr<Performer>> performers_;  // In order of strip.
  std::vector<uint32_t> reportedNodes_, reportedIndexes_;
  std::vector<float> reportedValues_;
};

}  // namespace kb::sequencing
