#pragma once

#include <cstddef>
#include <cstdint>
#include <span>

namespace kb {

// The platform's files, by the numbers that JavaScript has bound to their paths.
class FileSource {
 public:
  // Gives how many bytes were read: fewer at the file's end, and none if it is missing.
  virtual size_t read(uint32_t file, uint64_t offset, std::span<std::byte> into) = 0;

  // In bytes; 0 if it is missing.
  virtual uint64_t size(uint32_t file) = 0;

 protected:
  ~FileSource() = default;
};

}  // namespace kb
