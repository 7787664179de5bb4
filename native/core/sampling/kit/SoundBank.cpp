#include "sampling/kit/SoundBank.h"

namespace kb::sampling {

constexpr int kPollsPerSweep = 16;

std::shared_ptr<const Sound> SoundBank::find(const Key& key) {
  if (const auto found = sounds_.find(key); found != sounds_.end()) return found->second;
  const auto sound = std::make_shared<Sound>(key.channels, key.frames);
  if (!sound->fitsInMemory()) return nullptr;
  loading_.insert({key.frames, {key, sound}});
  return sounds_[key] = sound;
}

void SoundBank::poll() {
  if (pollsToSweep_-- == 0) {
    pollsToSweep_ = kPollsPerSweep;
    std::erase_if(sounds_, [](const auto& entry) { return entry.second.use_count() == 1; });
  }
  while (!loading_.empty() && courier_.hasRoom()) {
    Loading& next = loading_.begin()->second;
    if (next.sound.expired() || next.askedFrames == next.key.frames) {
      loading_.erase(loading_.begin());
    } else {
      askForMore(next);
    }
  }
}

void SoundBank::askForMore(Loading& loading) {
  const Key& key = loading.key;
  const int64_t first = loading.askedFrames;
  const auto frames =
      static_cast<int>(std::min<int64_t>(key.frames - first, Courier::kChunkFrames));
  loading.askedFrames += frames;
  courier_.fetch({.file = key.file,
                  .origin = key.origin + static_cast<double>(first) * key.step,
                  .step = key.step,
                  .frames = frames},
                 [first, wanted = loading.sound](std::span<const float> samples) {
                   if (const auto sound = wanted.lock()) sound->fill(first, samples);
                 });
}

}  // namespace kb::sampling
