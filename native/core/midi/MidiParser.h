#pragma once

#include <cstdint>
#include <span>

namespace kb::midi {

inline constexpr int kChannelCount = 16;

struct ChannelMessage {
  enum Kind : uint8_t {
    kNoteOff = 0x80,
    kNoteOn = 0x90,
    kKeyPressure = 0xA0,
    kControl = 0xB0,
    kProgram = 0xC0,
    kPressure = 0xD0,
    kBend = 0xE0,
  };

  Kind kind;
  uint8_t channel, first, second;
};

// Finds the channel messages in a stream of MIDI 1.0 bytes, which may be cut anywhere.
class MidiParser {
 public:
  template <class Take>
  void parse(std::span<const uint8_t> bytes, Take take) {
    for (const uint8_t byte : bytes) {
      if (byte >= kFirstRealTime) continue;
      if (byte & 0x80) {
        // A system message ends the running status, so its data bytes are skipped below.
        status_ = byte < kFirstSystem ? byte : 0;
        hasFirst_ = false;
        continue;
      }
      if (status_ == 0) continue;
      const auto kind = static_cast<ChannelMessage::Kind>(status_ & 0xF0);
      const uint8_t channel = status_ & 0x0F;
      if (kind == ChannelMessage::kProgram || kind == ChannelMessage::kPressure) {
        take(ChannelMessage{kind, channel, byte, 0});
      } else {
        if (hasFirst_) take(ChannelMessage{kind, channel, first_, byte});
        first_ = byte;
        hasFirst_ = !hasFirst_;
      }
    }
  }

 private:
  static constexpr uint8_t kFirstSystem = 0xF0, kFirstRealTime = 0xF8;

  uint8_t status_ = 0, first_ = 0;
  bool hasFirst_ = false;
};

}  // namespace kb::midi
