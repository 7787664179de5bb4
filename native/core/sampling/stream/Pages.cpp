#include "sampling/stream/Pages.h"

namespace kb::sampling {

void Pages::want(const Reel& reel, double from, double to, bool isUrgent) noexcept {
  if (from >= reel.end()) return;
  const int64_t first = indexAt(from), last = indexAt(std::min(to, reel.end()));
  for (int64_t index = first; index <= last; ++index) {
    Page* page = claim(reel, index, isUrgent && index == first ? State::kUrgent : State::kWanted);
    if (!page) return;
    page->lastPlan = plan_;
  }
}

Pages::Page* Pages::claim(const Reel& reel, int64_t index, State wanted) noexcept {
  for (Page& page : pages_) {
    if (page.index == index && page.reel == reel) return &page;
  }
  for (Page& page : pages_) {
    State state = page.state.load();
    const bool isInUse = page.lastPlan >= plan_ - 1 || state == State::kFetching;
    if (isInUse || !page.state.compare_exchange_strong(state, State::kFree)) continue;
    page.reel = reel;
    page.index = index;
    page.state.store(wanted);
    hasWants_.store(true);
    return &page;
  }
  return nullptr;
}

std::optional<Sides> Pages::find(const Reel& reel, int64_t index) const noexcept {
  for (const Page& page : pages_) {
    if (page.index == index && page.reel == reel && page.state.load() == State::kReady) {
      const float* first = page.samples.data() + kInterpolationMargin;
      return Sides{first, first + (page.samples.size() - kPaddedFrames)};
    }
  }
  return std::nullopt;
}

void Pages::fetchWanted(Courier& courier, bool onlyUrgent) {
  if (!hasWants_.load()) return;
  if (!onlyUrgent) hasWants_.store(false);
  for (Page& page : pages_) {
    State state = page.state.load();
    if (state != State::kUrgent && (onlyUrgent || state != State::kWanted)) continue;
    if (!courier.hasRoom()) return hasWants_.store(true);
    if (!page.state.compare_exchange_strong(state, State::kFetching)) continue;
    const auto firstFrame = static_cast<double>(page.index * kFrames - kInterpolationMargin);
    courier.fetch({.file = page.reel.file,
                   .origin = firstFrame * page.reel.step,
                   .step = page.reel.step,
                   .frames = kPaddedFrames,
                   .repeats = page.reel.repeats},
                  [&page, alive = shared_from_this()](std::span<const float> samples) {
                    page.samples.assign(samples.begin(), samples.end());
                    page.state.store(State::kReady);
                  });
  }
}

}  // namespace kb::sampling
