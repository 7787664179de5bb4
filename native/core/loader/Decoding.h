#pragma once

#include "loader/AudioFormat.h"

namespace kb::loading {

// Decoding may read this far past the last sample's bytes.
inline constexpr size_t kDecodeSlackBytes = 4;

// Fills `samples` from a file's bytes, with full scale at 1.
void decodeSamples(const AudioFormat& format, const std::byte* bytes, std::span<float> samples);

}  // namespace kb::loading
