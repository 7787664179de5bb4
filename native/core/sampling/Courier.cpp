#include "sampling/Courier.h"

namespace kb::sampling {

const wire::AudioInspected* Courier::inspect(uint32_t file) {
  const auto [entry, isNew] = files_.try_emplace(file);
  if (isNew) context_.requests.add(wire::InspectAudio{file});
  const auto& known = entry->second;
  return known ? &*known : nullptr;
}

bool Courier::hasRoom() const {
  return framesThisPoll_ < 4 * kChunkFrames && framesAwaited_ < 12 * kChunkFrames;
}

void Courier::fetch(wire::ReadAudio request, Take take) {
  request.ticket = ++lastTicket_;
  awaited_[request.ticket] = {request.frames, std::move(take)};
  framesThisPoll_ += request.frames;
  framesAwaited_ += request.frames;
  context_.requests.add(request);
}

void Courier::handle(const wire::AudioInspected& answer) {
  files_[answer.file] = answer;
  if (answer.fault != wire::AudioFault::kNone) {
    context_.replies.add(wire::AudioFailed{answer.file, answer.fault});
  }
}

void Courier::handle(const wire::AudioRead& answer) {
  if (const auto entry = awaited_.extract(answer.ticket)) {
    framesAwaited_ -= entry.mapped().frames;
    entry.mapped().take(answer.samples);
  }
}

}  // namespace kb::sampling
