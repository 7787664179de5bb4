#pragma once

#include <algorithm>
#include <array>
#include <cmath>

#include "device/Event.h"

namespace kb {

// A MIDI channel message at a frame of the current block.
struct MidiMessage {
  uint8_t frame = 0;
  std::array<uint8_t, 3> bytes{};

  int length() const noexcept { return (bytes[0] & 0xE0) == 0xC0 ? 2 : 3; }
};

// Turns an instrument's events into MIDI, for a plug-in or for outside gear. With MPE each note
// gets a channel of the lower zone to itself; without, the notes' own expression is left out. Audio
// thread. `put` takes each MidiMessage.
class MidiEncoder {
 public:
  static constexpr float kMpeBendSemis = 48.0f;

  // `channel` counts from 0, and is ignored with MPE.
  MidiEncoder(bool mpe, int channel) : mpe_(mpe), channel_(mpe ? 0 : channel) {}

  template <class Put>
  void encode(const Event& event, Put put) noexcept {
    const auto send = [&](int status, int channel, int first, int second = 0) {
      put(MidiMessage{event.frame,
                      {static_cast<uint8_t>(status | channel), static_cast<uint8_t>(first),
                       static_cast<uint8_t>(second)}});
    };
    const auto bend = [&](int channel, float share) {
      const int value = std::clamp(static_cast<int>(std::lround(8192 + share * 8192)), 0, 16383);
      send(kBend, channel, value & 127, value >> 7);
    };
    Held* const held = find(event.id);
    const bool expressive = mpe_ && held;

    switch (event.kind) {
      case Event::kNoteOn:
        return start(event, send);
      case Event::kNoteOff:
        if (held) end(*held, send);
        return;
      case Event::kNoteBend:
        if (expressive) bend(held->channel, event.value / kMpeBendSemis);
        return;
      case Event::kNotePressure:
        if (expressive) send(kPressure, held->channel, sevenBits(event.value * 127));
        return;
      case Event::kNoteSlide:
        if (expressive) send(kControl, held->channel, kSlideCc, sevenBits(event.value * 127));
        return;
      case Event::kController:
        return send(kControl, channel_, static_cast<int>(event.id), sevenBits(event.value));
      case Event::kBend:
        return bend(channel_, event.value);
      case Event::kPressure:
        return send(kPressure, channel_, sevenBits(event.value));
      case Event::kSilence:
        while (heldCount_ > 0) end(held_[0], send);
        send(kControl, channel_, kSustainCc, 0);
        return send(kControl, channel_, kAllNotesOffCc, 0);
    }
  }

 private:
  static constexpr int kNoteOff = 0x80, kNoteOn = 0x90, kControl = 0xB0, kPressure = 0xD0,
                       kBend = 0xE0;
  static constexpr int kSustainCc = 64, kSlideCc = 74, kAllNotesOffCc = 123;
  static constexpr int kMemberChannels = 15;

  struct Held {
    uint32_t id;
    int channel, pitch;
  };

  static int sevenBits(float value) noexcept {
    return std::clamp(static_cast<int>(std::lround(value)), 0, 127);
  }

  template <class Test>
  Held* findIf(Test test) noexcept {
    Held* const last = held_.data() + heldCount_;
    Held* const found = std::find_if(held_.data(), last, test);
    return found == last ? nullptr : found;
  }
  Held* find(uint32_t id) noexcept {
    return findIf([id](const Held& held) { return held.id == id; });
  }

  // Channels take turns, so that a released note's tail is not bent by the next note.
  int nextMemberChannel() noexcept {
    for (int tried = 0; tried <= kMemberChannels; ++tried) {
      lastMember_ = lastMember_ % kMemberChannels + 1;
      if (!findIf([this](const Held& held) { return held.channel == lastMember_; })) break;
    }
    return lastMember_;
  }

  template <class Send>
  void start(const Event& event, Send send) noexcept {
    if (mpe_ && lastMember_ == 0) {
      // Registered parameter 6 declares the zone.
      send(kControl, 0, 101, 0);
      send(kControl, 0, 100, 6);
      send(kControl, 0, 6, kMemberChannels);
    }
    const Held note{event.id, mpe_ ? nextMemberChannel() : channel_, event.pitch};
    // MIDI cannot tell two notes of one pitch and channel apart, so the earlier one gives way.
    Held* const twin = findIf(
        [&](const Held& held) { return held.channel == note.channel && held.pitch == note.pitch; });
    if (twin || heldCount_ == held_.size()) end(twin ? *twin : held_[0], send);
    if (mpe_) {
      send(kBend, note.channel, 0, 64);
      send(kPressure, note.channel, 0);
      send(kControl, note.channel, kSlideCc, 64);
    }
    held_[heldCount_++] = note;
    send(kNoteOn, note.channel, note.pitch, std::max(sevenBits(event.value * 127), 1));
  }

  template <class Send>
  void end(Held& note, Send send) noexcept {
    send(kNoteOff, note.channel, note.pitch, 64);
    std::copy(&note + 1, held_.data() + heldCount_--, &note);
  }

  bool mpe_;
  int channel_, lastMember_ = 0;
  std::array<Held, 128> held_{};
  size_t heldCount_ = 0;
};

}  // namespace kb
