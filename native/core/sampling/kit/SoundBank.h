#pragma once

#include "sampling/kit/Sound.h"

namespace kb::sampling {

// Loads the pads' sounds, shares them between pads, and frees those that nothing holds any more.
// Since it always keeps the last reference, the audio thread never frees one. Control thread.
class SoundBank {
 public:
  // A stretch of a file at some speed, as `ReadAudio` describes it.
  struct Key {
    uint32_t file;
    int channels;
    double origin, step;
    int64_t frames;
    // NOLINTNEXTLINE(modernize-use-nullptr): it misreads a defaulted comparison.
    auto operator<=>(const Key&) const = default;
  };

  explicit SoundBank(Courier& courier) : courier_(courier) {}

  // It loads for as long as the caller holds it. Null if there is no memory for it.
  std::shared_ptr<const Sound> find(const Key& key);

  void poll();

 private:
  struct Loading {
    Key key;
    std::weak_ptr<Sound> sound;
    int64_t askedFrames = 0;
  };

  void askForMore(Loading& loading);

  Courier& courier_;
  std::map<Key, std::shared_ptr<Sound>> sounds_;
  std::multimap<int64_t, Loading> loading_;  // By length, so that a long sound delays no short one.
  int pollsToSweep_ = 0;
};

}  // namespace kb::sampling
