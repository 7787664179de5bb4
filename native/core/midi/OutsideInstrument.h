#pragma once

#include "device/Device.h"
#include "midi/MidiEncoder.h"
#include "midi/MidiSender.h"

namespace kb::midi {

// An instrument that makes no sound, but plays one channel of an outside port. Audio thread.
class OutsideInstrument final : public Device {
 public:
  explicit OutsideInstrument(const MidiSender& sender) : sender_(sender) {}

  // First ends the notes that it started. Port 0 sends nothing.
  void connect(uint32_t port, int channel) noexcept {
    play({.kind = Event::kSilence});
    port_ = port;
    encoder_ = MidiEncoder(false, channel);
  }

  void setParam(uint32_t, float, int) noexcept override {}
  void process(const DeviceBlock& block) noexcept override {
    for (const Event& event : block.events) play(event);
  }

 private:
  void play(const Event& event) noexcept {
    if (port_ == 0) return;
    encoder_.encode(event, [this](const MidiMessage& message) {
      sender_.send(port_, message.frame, std::span(message.bytes).first(message.length()));
    });
  }

  MidiSender sender_;
  MidiEncoder encoder_{false, 0};
  uint32_t port_ = 0;
};

}  // namespace kb::midi
