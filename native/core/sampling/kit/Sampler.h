#pragma once

#include <vector>

#include "device/ChannelControls.h"
#include "sampling/kit/PadStrip.h"
#include "sampling/kit/Voice.h"

namespace kb::sampling {

// Plays a kit: a pad for each note, or one pad across the keys with its note as the root.
class Sampler final : public Device {
 public:
  static constexpr uint32_t kNotes = 128;

  Sampler(double sampleRateHz, bool playsKeys);

  // Audio thread.
  void swapSound(uint32_t note, PadSound& sound) noexcept;
  void setParam(uint32_t index, float value, int frame) noexcept override;
  void process(const DeviceBlock& block) noexcept override;
  bool isIdle() const noexcept override { return soundingPads_.empty(); }

 private:
  // Past this many the oldest fades out, in one of the places kept for that.
  static constexpr size_t kMaxVoices = 64, kFadingVoices = 32;

  struct Pad {
    PadStrip strip;
    PadSound sound = {};
  };

  void take(const Event& event) noexcept;
  void start(const Event& hit) noexcept;
  void makeRoom(int frame) noexcept;
  void releaseLifted(int frame) noexcept;
  // Gives whether the pad still sounds afterwards.
  bool renderPad(int note, const DeviceBlock& block) noexcept;
  double framesOf(float milliseconds) const noexcept { return milliseconds * sampleRateHz_ / 1000; }

  double sampleRateHz_;
  bool playsKeys_;
  int rootNote_ = 0;
  std::vector<Pad> pads_;
  // Their capacity is reserved up front. Voices are in order of age.
  std::vector<Voice> voices_;
  std::vector<int> soundingPads_;
  ChannelControls channel_;
  float bendSemis_ = 0;
};

}  // namespace kb::sampling
