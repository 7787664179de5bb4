#include "midi/InputPort.h"

namespace kb::midi {

using params::Controller;
using sequencing::Expression;
using sequencing::Gesture;

constexpr double kBlinkSeconds = 0.1;
constexpr int kBendRangeParameter = 0, kMpeParameter = 6;
// Keys on the screen are numbered from 1, so those of hardware keep to the upper half.
constexpr uint32_t kHardwareKeyBit = 1u << 31;

enum Cc : uint8_t {
  kDataEntry = 6,
  kDataEntryFine = 38,
  kSlide = 74,
  kUnregisteredFine = 98,
  kUnregistered = 99,
  kRegisteredFine = 100,
  kRegistered = 101,
  kAllSoundOff = 120,
  kResetControllers = 121,
  kAllNotesOff = 123,
};

template <class Test>
void InputPort::release(Test test) {
  for (const Key& key : keys_) {
    if (test(key)) input_.schedule({Gesture::kRelease, key.strip, key.id, atSeconds_});
  }
  std::erase_if(keys_, test);
}

void InputPort::route(std::span<const uint32_t> strips, std::span<const uint8_t> chosen, bool mpe) {
  if (std::exchange(mpe_, mpe) != mpe) releaseAll();
  for (int channel = 0; channel < kChannelCount; ++channel) {
    channels_[channel].strip = strips[channel];
    channels_[channel].isChosen = chosen[channel] != 0;
  }
  for (int channel = 0; channel < kChannelCount; ++channel) {
    const auto& sprung = channels_[channel].sprung;
    if (!sprung.empty() && sprung.begin()->second != stripOf(channel)) springBack(channel);
  }
}

void InputPort::releaseAll() {
  release([](const Key&) { return true; });
  for (int channel = 0; channel < kChannelCount; ++channel) springBack(channel);
}

bool InputPort::receive(std::span<const uint8_t> bytes, double atSeconds) {
  bool heard = false;
  atSeconds_ = atSeconds;
  parser_.parse(bytes, [&](const ChannelMessage& message) {
    heard = true;
    take(message);
  });
  atSeconds_ = Gesture::kOnArrival;
  if (!heard || std::abs(atSeconds - blinkSeconds_) < kBlinkSeconds) return false;
  blinkSeconds_ = atSeconds;
  return true;
}

uint32_t InputPort::stripOf(int channel) {
  const auto* zone = zoneOf(channel);
  return channels_[zone && !channels_[channel].isChosen ? zone->manager : channel].strip;
}

void InputPort::take(const ChannelMessage& message) {
  const int channel = message.channel;
  const auto* zone = zoneOf(channel);
  const auto isItsKey = [&](const Key& key) {
    return key.channel == channel && key.pitch == message.first;
  };
  switch (message.kind) {
    case ChannelMessage::kNoteOn:
    case ChannelMessage::kNoteOff:
      release(isItsKey);
      if (message.kind == ChannelMessage::kNoteOn && message.second > 0) press(message);
      return;
    case ChannelMessage::kKeyPressure:
      if (const auto key = std::ranges::find_if(keys_, isItsKey); key != keys_.end()) {
        Expression expression = zone ? channels_[channel].expression : Expression();
        expression.pressure = message.second / 127.0f;
        express(*key, expression);
      }
      return;
    case ChannelMessage::kPressure:
      if (zone) return expressChannel(channel, &Expression::pressure, message.first / 127.0f);
      return move(channel, Controller::kPressure, message.first);
    case ChannelMessage::kBend: {
      const int steps = (message.second << 7 | message.first) - 8192;
      const float share = steps / (steps < 0 ? 8192.0f : 8191.0f);
      if (zone) return expressChannel(channel, &Expression::bend, share * zone->bendSemis);
      return move(channel, Controller::kBend, share);
    }
    case ChannelMessage::kControl:
      if (!zone || message.first != kSlide || bindings_.has(port_, channel, kSlide)) {
        return control(message);
      }
      return expressChannel(channel, &Expression::slide, message.second / 127.0f);
    case ChannelMessage::kProgram:
      return;
  }
}

void InputPort::press(const ChannelMessage& message) {
  const Key key{stripOf(message.channel), ++lastKey_ | kHardwareKeyBit, message.channel,
                message.first};
  keys_.push_back(key);
  input_.schedule({Gesture::kPress, key.strip, key.id, atSeconds_, key.pitch,
                   static_cast<float>(message.second)});
  // A controller sets a channel's expression before it starts a note there.
  if (zoneOf(key.channel)) express(key, channels_[key.channel].expression);
}

void InputPort::express(const Key& key, Expression expression) {
  input_.schedule({Gesture::kExpress, key.strip, key.id, atSeconds_, key.pitch, 0, expression});
}

void InputPort::expressChannel(int channel, float Expression::*part, float value) {
  channels_[channel].expression.*part = value;
  for (const Key& key : keys_) {
    if (key.channel == channel) express(key, channels_[channel].expression);
  }
}

void InputPort::control(const ChannelMessage& message) {
  const uint8_t channel = message.channel, cc = message.first;
  if (cc == kAllSoundOff || cc >= kAllNotesOff) {
    release([&](const Key& key) {
      const auto* zone = zoneOf(key.channel);
      return key.channel == channel || (zone && zone->manager == channel);
    });
  }
  if (cc == kAllSoundOff || cc == kResetControllers) springBack(channel);
  if (cc >= kAllSoundOff || takeParameter(message)) return;
  if (bindings_.take(port_, channel, cc, message.second, atSeconds_)) return;
  move(channel, cc, message.second);
}

// True if the message was part of setting a registered parameter.
bool InputPort::takeParameter(const ChannelMessage& message) {
  int& parameter = channels_[message.channel].parameter;
  auto* zone = parameter == kBendRangeParameter ? zones_.zoneOfMember(message.channel) : nullptr;
  switch (message.first) {
    case kRegistered:
      parameter = message.second << 7 | (parameter & 0x7F);
      return true;
    case kRegisteredFine:
      parameter = (parameter & ~0x7F) | message.second;
      return true;
    case kUnregistered:
    case kUnregisteredFine:
      parameter = kNoParameter;
      return false;
    case kDataEntry:
      if (zone) zone->bendSemis = message.second;
      if (parameter == kMpeParameter) {
        releaseAll();
        zones_.configure(message.channel, message.second);
      }
      return parameter != kNoParameter;
    case kDataEntryFine:
      if (zone)
        zone->bendSemis = std::floor(zone->bendSemis) + std::min<int>(message.second, 99) / 100.0f;
      return parameter != kNoParameter;
    default:
      return false;
  }
}

void InputPort::move(int channel, uint32_t controller, float value) {
  const uint32_t strip = stripOf(channel);
  input_.schedule({Gesture::kController, strip, controller, atSeconds_, 0, value});
  if (controller == Controller::kCc64 || controller >= Controller::kBend) {
    channels_[channel].sprung[controller] = strip;
    if (value == 0) channels_[channel].sprung.erase(controller);
  }
}

void InputPort::springBack(int channel) {
  for (const auto& [controller, strip] : std::exchange(channels_[channel].sprung, {})) {
    input_.schedule({Gesture::kController, strip, controller, atSeconds_});
  }
}

}  // namespace kb::midi
