#include "sampling/kit/Kits.h"

namespace kb::sampling {

// A longer sound is interpolated as it plays, which costs less than the memory of a second copy.
constexpr double kMaxTunedFrames = 1 << 19;

void Kits::handle(const wire::CreateDevice& message) {
  const bool playsKeys = message.kind == wire::DeviceKind::kKeys;
  if (!playsKeys && message.kind != wire::DeviceKind::kDrum) return;
  auto sampler = std::make_unique<Sampler>(context_.sampleRateHz, playsKeys);
  samplers_[message.node] = sampler.get();
  mixer_.adopt(message.node, std::move(sampler));
}

void Kits::handle(const wire::DestroyNode& message) {
  if (samplers_.erase(message.node) == 0) return;
  std::erase_if(loading_, [&](const auto& entry) { return entry.first.first == message.node; });
}

void Kits::handle(const wire::SetPad& message) {
  if (!samplers_.contains(message.node) || message.note >= Sampler::kNotes) return;
  loading_[{message.node, message.note}] = {message,
                                            {.tunedSemis = message.pitchSemis,
                                             .chokeGroup = message.chokeGroup,
                                             .reverse = message.reverse,
                                             .oneShot = message.oneShot}};
}

void Kits::commit() {
  for (auto entry = loading_.begin(); entry != loading_.end();) {
    entry = advance(entry->second) ? loading_.erase(entry) : std::next(entry);
  }
}

bool Kits::advance(LoadingPad& pad) {
  if (!pad.isPlayable) {
    if (!loadSource(pad)) return false;
    pad.isPlayable = true;
    hand(pad);
    if (pad.sound.source) startTuning(pad);
  }
  if (!pad.sound.tuned) return true;
  if (!pad.sound.tuned->isComplete()) return false;
  hand(pad);
  return true;
}

bool Kits::loadSource(LoadingPad& pad) {
  PadSound& sound = pad.sound;
  if (sound.source) return sound.source->isComplete();
  if (pad.wanted.file == 0) return true;
  const wire::AudioInspected* file = courier_.inspect(pad.wanted.file);
  if (!file) return false;

  const auto frameAt = [file](double frac) {
    return static_cast<int64_t>(std::round(std::clamp(frac, 0.0, 1.0) * file->frames));
  };
  sound.firstFrame = frameAt(pad.wanted.startFrac);
  sound.frames = frameAt(pad.wanted.endFrac) - sound.firstFrame;
  sound.endsEarly = frameAt(pad.wanted.endFrac) < frameAt(1);
  sound.unpitchedStep = file->sampleRateHz / context_.sampleRateHz;
  if (sound.frames <= 0) return true;

  if (file->frames <= wire::kMaxPadSeconds * file->sampleRateHz) {
    sound.source = bank_.find({file->file, file->channels, 0, 1, frameAt(1)});
  }
  if (sound.source) return sound.source->isComplete();
  context_.replies.add(wire::AudioFailed{file->file, wire::AudioFault::kTooLong});
  return true;
}

void Kits::startTuning(LoadingPad& pad) {
  PadSound& sound = pad.sound;
  const double step = sound.stepAt(sound.tunedSemis), frames = sound.framesLeft(0, step);
  const bool playsAsItIs = step == 1 && !sound.reverse;
  if (playsAsItIs || frames > kMaxTunedFrames) return;
  sound.tuned =
      bank_.find({pad.wanted.file, courier_.inspect(pad.wanted.file)->channels, sound.origin(),
                  sound.direction() * step, static_cast<int64_t>(frames)});
}

void Kits::hand(const LoadingPad& pad) {
  context_.commands.post([sampler = samplers_.at(pad.wanted.node), note = pad.wanted.note,
                          sound = pad.sound]() mutable { sampler->swapSound(note, sound); });
}

}  // namespace kb::sampling
