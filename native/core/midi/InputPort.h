#pragma once

#include "midi/Bindings.h"
#include "midi/MpeZones.h"

namespace kb::midi {

// Turns one port's bytes into gestures on tracks. Control thread.
class InputPort {
 public:
  // Key presses are numbered across all ports.
  InputPort(uint32_t port, sequencing::LiveInput& input, Bindings& bindings, uint32_t& lastKey)
      : port_(port), input_(input), bindings_(bindings), lastKey_(lastKey) {}

  // Takes a strip for each channel. Held notes stay with the track on which they began.
  void route(std::span<const uint32_t> strips, std::span<const uint8_t> chosen, bool mpe);
  // True if it is time to blink the port's light.
  bool receive(std::span<const uint8_t> bytes, double atSeconds);
  void releaseAll();

 private:
  static constexpr int kNoParameter = 0x3FFF;

  struct Channel {
    uint32_t strip = 0;
    bool isChosen = false;
    int parameter = kNoParameter;  // The registered one that data entry would set.
    sequencing::Expression expression;
    // The controllers that spring back to zero and are not there now, each with its strip.
    std::map<uint32_t, uint32_t> sprung;
  };

  struct Key {
    uint32_t strip, id;
    uint8_t channel, pitch;
  };

  const MpeZones::Zone* zoneOf(int channel) {
    return mpe_ ? zones_.zoneOfMember(channel) : nullptr;
  }
  uint32_t stripOf(int channel);
  void take(const ChannelMessage& message);
  void press(const ChannelMessage& message);
  template <class Test>
  void release(Test test);
  void express(const Key& key, sequencing::Expression expression);
  void expressChannel(int channel, float sequencing::Expression::*part, float value);
  void control(const ChannelMessage& message);
  bool takeParameter(const ChannelMessage& message);
  void move(int channel, uint32_t controller, float value);
  void springBack(int channel);

  const uint32_t port_;
  sequencing::LiveInput& input_;
  Bindings& bindings_;
  uint32_t& lastKey_;

  MidiParser parser_;
  MpeZones zones_;
  bool mpe_ = false;
  std::array<Channel, kChannelCount> channels_;
  std::vector<Key> keys_;
  double atSeconds_ = sequencing::Gesture::kOnArrival, blinkSeconds_ = -1;
};

}  // namespace kb::midi
