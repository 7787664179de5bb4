#include "mixer/InstrumentBay.h"

namespace kb {

void InstrumentBay::setInstrument(const std::shared_ptr<Slot>& slot, bool bypassed) noexcept {
  level_.aim(bypassed ? 0 : 1);
  if (slot == slot_) return;
  if (sounded_) {
    leaving_ = slot_;
    farewell_.aim(level_.value());
    farewell_.snap();
    farewell_.aim(0);
  }
  slot_ = slot;
  sounded_ = false;
}

void InstrumentBay::add(const Event& event) noexcept {
  const bool endsNotes = event.kind == Event::kNoteOff || event.kind == Event::kSilence;
  if (!endsNotes && eventCount_ >= kMaxEvents / 2) return;
  if (eventCount_ == kMaxEvents) {
    events_.back() = {.kind = Event::kSilence, .frame = kBlockFrames - 1};
    return;
  }
  size_t at = eventCount_++;
  for (; at > 0 && events_[at - 1].frame > event.frame; --at) events_[at] = events_[at - 1];
  events_[at] = event;
}

void InstrumentBay::process(Signal& audio, const TransportInfo& transport,
                            std::span<PadTap> padTaps) noexcept {
  const std::span events(events_.data(), std::exchange(eventCount_, 0));
  for (Signal& send : padSends) send.sounding = false;
  for (PadTap& tap : padTaps) tap.signal.sounding = false;

  if (slot_) {
    slot_->device().process({audio, transport, events, padSends, padTaps});
    if (!std::exchange(sounded_, audio.sounding)) level_.snap();
    if (!level_.restsAt(1)) {
      const Ramp level = level_.next();
      audio.scale(level);
      for (Signal& send : padSends) send.scale(level);
    }
  }
  if (leaving_) {
    Signal last;
    std::array<Signal, kSendCount> lastSends;
    leaving_->device().process({.audio = last, .transport = transport, .padSends = lastSends});
    const Ramp level = farewell_.next();
    audio.add(last, level);
    for (int send = 0; send < kSendCount; ++send) padSends[send].add(lastSends[send], level);
    if (farewell_.restsAt(0)) leaving_.reset();
  }
}

}  // namespace kb
