#pragma once

#include <vector>

#include "devices/glaze/Voice.h"

namespace kb::devices {

// Decides which voice plays which note.
class VoicePool {
 public:
  // Control thread.
  explicit VoicePool(const Patch& patch);

  // Audio thread, as are the rest. Oldest first.
  std::span<Voice> voices() noexcept { return voices_; }
  bool isEmpty() const noexcept { return voices_.empty(); }

  void take(const Event& event, bool sustaining) noexcept;
  void liftPedal() noexcept;
  // Crossfades each voice whose waves or filter type are no longer the patch's.
  void followCircuit() noexcept;
  void dropEnded() noexcept;

 private:
  // Each unison copy counts. There is as much room again for voices that are fading out.
  static constexpr size_t kMaxSounding = 64, kRoom = 2 * kMaxSounding, kMaxKeys = 32;

  void noteOn(const Event& event) noexcept;
  void noteOff(const Event& event, bool sustaining) noexcept;
  const Voice* latest() const noexcept;
  void moveLatestNote(const Event& noteOn) noexcept;
  void makeRoom(size_t voices) noexcept;
  wire::VoiceMode mode() const noexcept {
    return patch_.knobs.choice<wire::VoiceMode>(Patch::kVoiceMode);
  }

  const Patch& patch_;
  // Neither grows past what was reserved for it.
  std::vector<Voice> voices_;
  std::vector<Event> keysDown_;
};

}  // namespace kb::devices
