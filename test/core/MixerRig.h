#pragma once

#include <cmath>
#include <functional>
#include <numbers>

#include "RealtimeScope.h"
#include "mixer/Mixer.h"
#include "params/Strip.h"

namespace kb::test {

// The mixer with a master and two plain returns, for tests that bring devices of their own.
class MixerRig {
 public:
  static constexpr double kRateHz = 48'000;
  static constexpr Node kMaster = 1, kDelayReturn = 2, kReverbReturn = 3;
  using Wave = std::function<float(int64_t frame)>;

  // 100 Hz at half of full scale, so neighbouring frames differ by 0.0066 at most.
  static float sine(int64_t frame) {
    return static_cast<float>(
        0.5 * std::sin(2 * std::numbers::pi * 100 * static_cast<double>(frame) / kRateHz));
  }
  static float noise(int64_t frame) {
    const auto mixed = static_cast<uint32_t>((frame + 1) * (frame + 7) * 2654435761ULL >> 8);
    return static_cast<float>(mixed % 2001) / 2000 - 0.5f;
  }

  MixerRig() {
    for (const Node node : {kMaster, kReverbReturn, kDelayReturn})
      addStrip(node, node == kMaster ? 0 : kMaster);
  }

  // Later strips render first, so make a side-chain's source after the strip that it keys.
  Node addBus(Node output = kMaster) {
    const Node node = newNode();
    addStrip(node, output);
    change(node, [](Layout::Channel& strip) { strip.returns = {kDelayReturn, kReverbReturn}; });
    return node;
  }

  Node addTrack(Wave wave, Node output = kMaster) {
    const Node node = addBus(output), source = adopt(std::make_unique<Source>(std::move(wave)));
    change(node, [&](Layout::Channel& strip) { strip.instrument = source; });
    return node;
  }

  Node newNode() { return ++lastNode_; }

  Node adopt(std::unique_ptr<Device> device) {
    mixer.adopt(newNode(), std::move(device));
    return lastNode_;
  }

  void setEffects(Node node, const std::vector<Layout::Effect>& effects) {
    change(node, [&](Layout::Channel& strip) { strip.effects = effects; });
  }

  void change(Node node, const std::function<void(Layout::Channel&)>& edit) {
    Layout::Channel& strip = strips_[node];
    edit(strip);
    std::vector<uint32_t> devices, keys;
    std::vector<uint8_t> bypassed, afterFader;
    std::vector<int32_t> padNotes;
    for (const Layout::Effect& effect : strip.effects) {
      devices.push_back(effect.device);
      bypassed.push_back(effect.bypassed);
      afterFader.push_back(effect.afterFader);
      keys.push_back(effect.keyStrip);
      padNotes.push_back(effect.keyPadNote);
    }
    mixer.handle(wire::SetStrip{node, strip.instrument, strip.instrumentBypassed, devices, bypassed,
                                afterFader, keys, padNotes, strip.output, strip.returns[0],
                                strip.returns[1], strip.outputOn, strip.sendsOn});
  }

  void set(Node node, uint32_t index, float value) {
    mixer.handle(wire::SetParam{node, index, value});
  }

  // The control thread's turn.
  void commit() {
    context.commands.collect();
    mixer.poll();
    mixer.commit();
    context.commands.publish();
  }

  // The audio thread's turn.
  const Signal& renderBlock() {
    const RealtimeScope realtime;
    context.commands.apply();
    mixer.process(transport, block_);
    block_.open();
    return block_;
  }

  void render(int blocks) {
    for (int block = 0; block < blocks; ++block) {
      commit();
      const auto& [newLeft, newRight] = renderBlock().channels;
      left.insert(left.end(), newLeft, newLeft + kBlockFrames);
      right.insert(right.end(), newRight, newRight + kBlockFrames);
    }
  }

  // How far the left side strays from a wave, from a frame on.
  float errorFrom(const Wave& wave, size_t firstFrame = 0) const {
    float error = 0;
    for (size_t at = firstFrame; at < left.size(); ++at) {
      const float difference = std::abs(left[at] - wave(static_cast<int64_t>(at)));
      if (!(difference <= error)) error = std::isnan(difference) ? INFINITY : difference;
    }
    return error;
  }
  float peak(size_t firstFrame = 0) const {
    return errorFrom([](int64_t) { return 0.0f; }, firstFrame);
  }
  float largestStep() const {
    return errorFrom([this](int64_t at) { return left[at - 1]; }, 1);
  }

  EngineContext context{kRateHz};
  Mixer mixer{context};
  TransportInfo transport;
  std::vector<float> left, right;

 private:
  // Plays its wave from every pad. Parameter 0 is the pads' reverb send.
  struct Source final : Device {
    explicit Source(Wave played) : wave(std::move(played)) {}
    void setParam(uint32_t, float value, int) noexcept override { padSend = value; }
    void process(const DeviceBlock& block) noexcept override {
      block.audio.open();
      for (int at = 0; at < kBlockFrames; ++at)
        block.audio.channels[0][at] = block.audio.channels[1][at] = wave(frame++);
      block.padSends[kReverbSend].add(block.audio, {padSend, padSend});
      for (PadTap& tap : block.padTaps) tap.signal.copy(block.audio);
    }
    Wave wave;
    int64_t frame = 0;
    float padSend = 0;
  };

  void addStrip(Node node, Node output) {
    change(node, [&](Layout::Channel& strip) { strip.output = output; });
    order_.insert(order_.begin(), node);
    mixer.handle(wire::SetOrder{order_});
  }

  std::map<Node, Layout::Channel> strips_;
  std::vector<Node> order_;
  Node lastNode_ = kReverbReturn;
  Signal block_;
};

}  // namespace kb::test
