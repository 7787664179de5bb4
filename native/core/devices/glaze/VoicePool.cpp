#include "devices/glaze/VoicePool.h"

namespace kb::devices {

using Hold = Voice::Hold;

static bool isSounding(const Voice& voice) noexcept { return voice.hold() != Hold::kFading; }

VoicePool::VoicePool(const Patch& patch) : patch_(patch) {
  voices_.reserve(kRoom);
  keysDown_.reserve(kMaxKeys);
}

void VoicePool::take(const Event& event, bool sustaining) noexcept {
  switch (event.kind) {
    case Event::kNoteOn:
      return noteOn(event);
    case Event::kNoteOff:
      return noteOff(event, sustaining);
    case Event::kSilence:
      keysDown_.clear();
      for (Voice& voice : voices_) voice.fadeOut();
      return;
    default:
      for (Voice& voice : voices_) {
        if (voice.noteId() == event.id) voice.express(event);
      }
  }
}

void VoicePool::noteOn(const Event& event) noexcept {
  if (keysDown_.size() == kMaxKeys) keysDown_.erase(keysDown_.begin());
  keysDown_.push_back(event);
  if (mode() != wire::VoiceMode::kPoly && latest()) return moveLatestNote(event);

  const float fromPitch = latest() ? latest()->pitch() : event.pitch;
  // As on a piano, striking a key again ends what the pedal held of it.
  for (Voice& voice : voices_) {
    if (voice.hold() == Hold::kPedal && voice.key() == event.pitch) voice.release();
  }
  const auto copies = static_cast<int>(patch_.knobs[Patch::kUnison]);
  makeRoom(copies);
  for (int copy = 0; copy < copies; ++copy) {
    voices_.emplace_back(patch_, event, copy, copies).glideFrom(fromPitch, patch_);
  }
}

void VoicePool::noteOff(const Event& event, bool sustaining) noexcept {
  std::erase_if(keysDown_, [&](const Event& key) { return key.id == event.id; });
  if (mode() != wire::VoiceMode::kPoly && !keysDown_.empty() && latest() &&
      latest()->noteId() == event.id) {
    return moveLatestNote(keysDown_.back());
  }
  for (Voice& voice : voices_) {
    if (voice.noteId() != event.id || voice.hold() != Hold::kKey) continue;
    sustaining ? voice.leaveToPedal() : voice.release();
  }
}

void VoicePool::liftPedal() noexcept {
  for (Voice& voice : voices_) {
    if (voice.hold() == Hold::kPedal) voice.release();
  }
}

const Voice* VoicePool::latest() const noexcept {
  const auto found = std::find_if(voices_.rbegin(), voices_.rend(), isSounding);
  return found == voices_.rend() ? nullptr : &*found;
}

void VoicePool::moveLatestNote(const Event& noteOn) noexcept {
  const uint32_t noteId = latest()->noteId();
  const float fromPitch = latest()->pitch();
  const bool isMono = mode() == wire::VoiceMode::kMono, overlaps = latest()->hold() == Hold::kKey;
  for (Voice& voice : voices_) {
    if (isSounding(voice) && voice.noteId() == noteId) {
      voice.moveTo(noteOn, isMono || !overlaps);
      voice.glideFrom(isMono || overlaps ? fromPitch : noteOn.pitch, patch_);
    } else {
      voice.fadeOut();
    }
  }
}

void VoicePool::makeRoom(size_t voices) noexcept {
  for (size_t sounding = std::ranges::count_if(voices_, isSounding);
       sounding + voices > kMaxSounding; --sounding) {
    std::ranges::min_element(voices_, {}, &Voice::hold)->fadeOut();
  }
  // Only a flood of notes gets here, and the youngest of its victims has hardly begun to sound.
  while (voices_.size() + voices > kRoom) {
    voices_.erase(std::find_if_not(voices_.rbegin(), voices_.rend(), isSounding).base() - 1);
  }
}

void VoicePool::followCircuit() noexcept {
  for (size_t at = 0, count = voices_.size(); at < count && voices_.size() < kRoom; ++at) {
    Voice& voice = voices_[at];
    if (voice.circuit() != patch_.circuit && isSounding(voice)) {
      voices_.push_back(voice.handOver(patch_));
    }
  }
}

void VoicePool::dropEnded() noexcept {
  std::erase_if(voices_, [](const Voice& voice) { return voice.isOver(); });
}

}  // namespace kb::devices
