#include "plugins/PluginDevice.h"

namespace kb {

// Lateness rises with each late block and falls with each punctual one, so only a unit that is late
// more often than not reaches this: after about a second, at the soonest.
constexpr int kMaxUnitLateness = 384;
// 80 dB over full scale is a unit that has blown up, as surely as one that gives NaN.
constexpr float kMaxUnitLevel = 1e4f;
constexpr float kSilentUnitLevel = 1e-6f;
constexpr double kMaxUnitLatencySeconds = 2.0;

static bool holdsOnlySound(const Signal& signal) noexcept {
  IntVec4 sound = ~IntVec4{};
  for (const float* side : signal.channels) {
    for (int at = 0; at < kBlockFrames; at += 4) sound &= vabs(load(side + at)) < kMaxUnitLevel;
  }
  return (sound[0] & sound[1] & sound[2] & sound[3]) != 0;
}

PluginDevice::PluginDevice(EngineContext& context, std::shared_ptr<Unit> unit,
                           const wire::AttachUnit& facts)
    : context_(context),
      unit_(std::move(unit)),
      facts_(facts),
      encoder_(facts.supportsMpe, 0),
      dryDelay_(context.sampleRateHz),
      bridge_(context.sampleRateHz, 1) {
  midi_.reserve(4096);
  params_.reserve(4096);
  setLatency(facts.latencyFrames);
}

PluginDevice::~PluginDevice() { context_.replies.add(wire::UnitReleased{facts_.unit}); }

void PluginDevice::setLatency(int frames) {
  latencyFrames_ =
      std::clamp(frames, 0, static_cast<int>(kMaxUnitLatencySeconds * context_.sampleRateHz));
  if (!facts_.isInstrument) dryDelay_.setDelay(latencyFrames_, context_.commands);
}

void PluginDevice::setParam(uint32_t index, float value, int frame) noexcept {
  if (params_.size() < params_.capacity()) params_.push_back({index, frame, value});
}

bool PluginDevice::followTransport(const TransportInfo& now) noexcept {
  const auto state = [](const TransportInfo& of) {
    return std::tuple(of.playing, of.recording, of.looping, of.tempoBpm, of.timeSigNum,
                      of.timeSigDen);
  };
  const bool changed =
      !expected_ || state(*expected_) != state(now) || std::abs(expected_->tick - now.tick) > 1;
  expected_ = now;
  if (now.playing) {
    expected_->tick += kBlockFrames / context_.sampleRateHz * now.tempoBpm / 60 * kTicksPerQuarter;
  }
  return changed;
}

std::optional<wire::UnitFault> PluginDevice::render(const DeviceBlock& block,
                                                    const Signal& dry) noexcept {
  midi_.clear();
  for (const Event& event : block.events) {
    encoder_.encode(event, [this](const MidiMessage& message) {
      if (midi_.size() < midi_.capacity()) midi_.push_back(message);
    });
  }

  Signal& audio = block.audio;
  audio.open();
  auto& [left, right] = audio.channels;
  if (facts_.inputChannels == 1) {
    for (int at = 0; at < kBlockFrames; at += 4)
      store(left + at, (load(left + at) + load(right + at)) / 2);
  }
  const UnitResult result = unit_->render(
      {{left, right}, midi_, params_, block.transport, followTransport(block.transport)});
  params_.clear();
  if (facts_.outputChannels == 1) std::copy_n(left, kBlockFrames, right);

  const bool missed = result.status == UnitResult::kMissedDeadline;
  const bool late = missed || result.seconds * context_.sampleRateHz > kBlockFrames;
  lateness_ = std::max(lateness_ + (late ? 1 : -1), 0);
  if (missed) audio.copy(dry);

  if (result.status == UnitResult::kFailed) return wire::UnitFault::kFailed;
  if (lateness_ >= kMaxUnitLateness) return wire::UnitFault::kLate;
  if (audio.sounding && !holdsOnlySound(audio)) return wire::UnitFault::kNotANumber;
  return std::nullopt;
}

// The jump from the unit's last good sample to the dry sound dies away instead of clicking.
void PluginDevice::bridgeFromLastSample(Signal& audio) noexcept {
  if (bridge_.restsAt(0)) return;
  audio.open();
  Signal jump;
  jump.sounding = true;
  for (int side = 0; side < 2; ++side) {
    if (bridge_.restsAt(1)) lastSamples_[side] -= audio.channels[side][0];
    std::fill_n(jump.channels[side], kBlockFrames, lastSamples_[side]);
  }
  bridge_.aim(0);
  audio.add(jump, bridge_.next());
}

void PluginDevice::process(const DeviceBlock& block) noexcept {
  Signal& audio = block.audio;
  Signal dry;
  dry.copy(audio);
  dryDelay_.process(dry);

  if (const auto fault = failed_ ? std::nullopt : render(block, dry)) {
    failed_ = true;
    context_.reports.push(wire::UnitFailed{facts_.unit, *fault});
  }
  if (failed_) {
    audio.copy(dry);
    bridgeFromLastSample(audio);
    return;
  }
  audio.open();
  for (int side = 0; side < 2; ++side) lastSamples_[side] = audio.channels[side][kBlockFrames - 1];
  // A unit never says when it is silent, and exports need to know.
  audio.sounding = audio.peak() > kSilentUnitLevel;
}

}  // namespace kb
