#pragma once

#include "messages/streaming.h"
#include "sampling/stream/FreeRun.h"

namespace kb::sampling {

// Plays a file outside the mixer, to let the user hear it.
class Auditioner {
 public:
  Auditioner(EngineContext& context, Courier& courier) : context_(context), courier_(courier) {}

  // Control thread.
  void handle(const wire::Audition& message) {
    context_.commands.post([this] { run_.stop(); });
    waiting_ = message;
  }
  void commit() {
    const auto* audio = waiting_.file ? courier_.inspect(waiting_.file) : nullptr;
    if (!audio) return;
    const wire::Audition wanted = std::exchange(waiting_, {});
    if (audio->fault != wire::AudioFault::kNone) return;
    context_.commands.post([this, wanted, reel = Reel(*audio, context_.sampleRateHz, false)] {
      run_.start({.reel = reel,
                  .position = std::round(wanted.startFrac * reel.frames),
                  .gain = wanted.gain},
                 std::round(wanted.endFrac * reel.frames));
    });
  }
  void poll() { pages_->fetchWanted(courier_, false); }

  // Audio thread.
  void addTo(Signal& output) noexcept {
    pages_->beginPlan();
    run_.plan();
    owesReport_ = owesReport_ || run_.isRunning();
    run_.render(output);
    if (context_.isReportBlock && std::exchange(owesReport_, false)) {
      context_.reports.pushIfRoomy(wire::AuditionMoved{run_.isRunning() ? run_.frac() : -1});
      owesReport_ = run_.isRunning();
    }
  }

 private:
  EngineContext& context_;
  Courier& courier_;
  wire::Audition waiting_;  // Control thread.
  std::shared_ptr<Pages> pages_ = std::make_shared<Pages>();
  FreeRun run_{*pages_};
  bool owesReport_ = false;
};

}  // namespace kb::sampling
