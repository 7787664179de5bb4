#pragma once

#include <atomic>
#include <memory>

#include "loader/Interpolation.h"
#include "sampling/Courier.h"

namespace kb::sampling {

// A file as the engine hears it: at the engine's rate, and endless if it repeats.
struct Reel {
  Reel() = default;
  Reel(const wire::AudioInspected& audio, double engineRateHz, bool repeating)
      : file(audio.file),
        repeats(repeating),
        step(audio.sampleRateHz / engineRateHz),
        frames(audio.frames * engineRateHz / audio.sampleRateHz) {}

  bool operator==(const Reel&) const = default;
  double end() const noexcept { return repeats ? 0x1p60 : frames; }

  uint32_t file = 0;
  bool repeats = false;
  double step = 1;    // The file's frames to one of the engine's.
  double frames = 0;  // Once through the file.
};

// The few pages of streamed audio that one player holds. The audio thread says which it wants and
// the control thread fetches them. A page's state says which of the two may touch it.
class Pages : public std::enable_shared_from_this<Pages> {
 public:
  static constexpr int kFrames = Courier::kChunkFrames;
  // Several times what an offline engine renders between two turns of its Loader.
  static constexpr int kAheadFrames = 4 * wire::kOfflineStepBlocks * kBlockFrames;

  // Audio thread. A page that two plans in a row have not wanted gives up its place.
  void beginPlan() noexcept { ++plan_; }
  void want(const Reel& reel, double from, double to, bool isUrgent) noexcept;

  // Audio thread. Points at the page's first frame, with a margin for interpolation on each side.
  std::optional<Sides> find(const Reel& reel, int64_t index) const noexcept;
  static int64_t indexAt(double position) noexcept {
    return static_cast<int64_t>(position) / kFrames;
  }

  // Control thread.
  void fetchWanted(Courier& courier, bool onlyUrgent);

 private:
  static constexpr int kPaddedFrames = kFrames + 2 * kInterpolationMargin;

  // Only while a page is being fetched is it the control thread's.
  enum class State : uint8_t { kFree, kWanted, kUrgent, kFetching, kReady };

  struct Page {
    std::atomic<State> state = State::kFree;
    Reel reel;
    int64_t index = 0, lastPlan = -1;
    std::vector<float> samples;
  };

  Page* claim(const Reel& reel, int64_t index, State wanted) noexcept;

  // The first are always preferred, so most never get any memory.
  std::array<Page, 64> pages_;
  std::atomic<bool> hasWants_ = false;
  int64_t plan_ = 1;
};

}  // namespace kb::sampling
